import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findAdjacentRate,
  formatRate,
} from '../../../domain/video/playbackRate';
import { RatePresets } from '../controls/RateButtons';
import { selectPlaybackRate } from '../session/playbackActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import { PanelText } from './PanelText';
import { Stepper } from './Stepper';

export function RatePanel({ isWide }: { isWide: boolean }): ReactNode {
  const session = useVideoSession();
  const rate = useVideoState(state => state.playbackRate);
  const availableRates = useVideoState(state => state.availableRates);
  return (
    <>
      {isWide && (
        <PanelText>
          Change the speed in small steps. The pitch stays the same.
        </PanelText>
      )}
      <Stepper
        caption="Speed"
        name="speed"
        valueText={formatRate(rate)}
        canStep={direction =>
          findAdjacentRate(rate, direction, availableRates) !== undefined
        }
        onStep={direction =>
          selectPlaybackRate(
            session,
            findAdjacentRate(rate, direction, availableRates) ?? rate,
          )
        }
      />
      {!isWide && (
        <View style={styles.presets}>
          <RatePresets />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
