import type { LucideIcon } from 'lucide-react-native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes, spacing } from '../../../theme/tokens';
import { toggleLoop, toggleRamp } from '../session/loopActions';
import { toggleMarking, toggleScrollSync } from '../session/syncPointActions';
import type { VideoSession } from '../session/VideoSession';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import {
  selectCanStudy,
  selectIsLoopOn,
  selectIsMarking,
  selectIsScrollSyncOn,
  type VideoState,
} from '../session/videoState';

interface Toggle {
  label: string;
  icon: LucideIcon;
  selectIsOn: (state: VideoState) => boolean;
  toggle: (session: VideoSession) => void;
}

const LOOP_TOGGLE: Toggle = {
  label: 'Loop',
  icon: Repeat,
  selectIsOn: selectIsLoopOn,
  toggle: toggleLoop,
};

const OTHER_TOGGLES: Toggle[] = [
  {
    label: 'Speed up',
    icon: TrendingUp,
    selectIsOn: state => state.isRampActive,
    toggle: toggleRamp,
  },
  {
    label: 'Follow',
    icon: LocateFixed,
    selectIsOn: selectIsScrollSyncOn,
    toggle: toggleScrollSync,
  },
  {
    label: 'Mark',
    icon: BookmarkPlus,
    selectIsOn: selectIsMarking,
    toggle: toggleMarking,
  },
];

function StudyToggle({
  label,
  icon,
  selectIsOn,
  toggle,
  isLabelHidden = false,
}: Toggle & { isLabelHidden?: boolean }): ReactNode {
  const styles = useStyles();
  const session = useVideoSession();
  const isEnabled = useVideoState(selectCanStudy);
  const isOn = useVideoState(selectIsOn) && isEnabled;
  const offColor = isLabelHidden ? 'text' : 'textSecondary';
  const enabledColor = isOn ? 'accent' : offColor;
  const color = isEnabled ? enabledColor : 'textDisabled';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={!isEnabled}
      onPress={() => toggle(session)}
      style={({ pressed }) => [
        styles.toggle,
        !isLabelHidden && [styles.labeled, isOn && styles.on],
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={icon} color={color} />
      {!isLabelHidden && (
        <Text variant="caption" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

export function LoopIconToggle(): ReactNode {
  return <StudyToggle {...LOOP_TOGGLE} isLabelHidden />;
}

/** The compact controls have the loop toggle in their transport row instead. */
export function StudyToggles({
  includesLoop,
}: {
  includesLoop: boolean;
}): ReactNode {
  const styles = useStyles();
  const toggles = includesLoop
    ? [LOOP_TOGGLE, ...OTHER_TOGGLES]
    : OTHER_TOGGLES;
  return (
    <View style={styles.row}>
      {toggles.map(toggle => (
        <StudyToggle key={toggle.label} {...toggle} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  toggle: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: sizes.radius,
  },
  labeled: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  on: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  pressed: { backgroundColor: colors.border },
}));
