import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { LabeledSection } from '../../components/LabeledSection';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { openExternalUrl } from '../../services/openExternalUrl';
import { spacing } from '../../theme/tokens';

const YOUTUBE_TERMS_URL = 'https://www.youtube.com/t/terms';
const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <LabeledSection label="About">
      <Text variant="heading" style={styles.name}>
        Strumleaf {version}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        Videos are played by YouTube. By playing one, you agree to its terms.
      </Text>
      <LinkRow
        title="YouTube Terms of Service"
        icon={ExternalLink}
        onPress={() => openExternalUrl(YOUTUBE_TERMS_URL)}
      />
      <LinkRow
        title="Google Privacy Policy"
        icon={ExternalLink}
        onPress={() => openExternalUrl(GOOGLE_PRIVACY_URL)}
      />
      <LinkRow
        title="Font licences"
        onPress={() => navigation.navigate('FontLicenses')}
      />
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.xs + 2 },
  caption: { marginVertical: spacing.xxs },
});
