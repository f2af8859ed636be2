import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import {
  formatRate,
  getRampProgress,
} from '../../../domain/video/playbackRate';
import {
  MAX_ITERATIONS_PER_STEP,
  MAX_RAMP_RATE_STEP,
  MAX_RAMP_START_RATE,
  MIN_PLAYBACK_RATE,
  PLAYBACK_RATE_STEP,
} from '../../../domain/video/videoStudy';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { updateRamp } from '../session/loopActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import { PANEL_ITEM_STYLE } from './panelItemStyle';
import { RangeStepper } from './Stepper';

const START_RATE_RANGE = {
  min: MIN_PLAYBACK_RATE,
  max: MAX_RAMP_START_RATE,
  step: PLAYBACK_RATE_STEP,
};
const RATE_STEP_RANGE = {
  min: PLAYBACK_RATE_STEP,
  max: MAX_RAMP_RATE_STEP,
  step: PLAYBACK_RATE_STEP,
};
const ITERATIONS_RANGE = { min: 1, max: MAX_ITERATIONS_PER_STEP, step: 1 };

export function RampPanel(): ReactNode {
  const session = useVideoSession();
  const ramp = useVideoState(state => state.playbackRateRamp);
  return (
    <>
      <RangeStepper
        caption="Start"
        name="start speed"
        value={ramp.startRate}
        valueText={formatRate(ramp.startRate)}
        range={START_RATE_RANGE}
        onChange={startRate => updateRamp(session, { startRate })}
      />
      <RangeStepper
        caption="Step"
        name="speed step"
        value={ramp.rateStep}
        valueText={`+${Math.round(ramp.rateStep * 100)}%`}
        range={RATE_STEP_RANGE}
        onChange={rateStep => updateRamp(session, { rateStep })}
      />
      <RangeStepper
        caption="Passes"
        name="passes per step"
        value={ramp.iterationsPerStep}
        valueText={String(ramp.iterationsPerStep)}
        range={ITERATIONS_RANGE}
        onChange={iterationsPerStep =>
          updateRamp(session, { iterationsPerStep })
        }
      />
      <RampProgressBar />
    </>
  );
}

function RampProgressBar(): ReactNode {
  const styles = useStyles();
  const ramp = useVideoState(state => state.playbackRateRamp);
  const iterationCount = useVideoState(state => state.iterationCount);
  const availableRates = useVideoState(state => state.availableRates);
  const { rates, stepIndex, playbackRate, stepIterationCount, isComplete } =
    getRampProgress(ramp, iterationCount, availableRates);
  const text = isComplete
    ? 'Full speed reached'
    : `${formatRate(playbackRate)} · pass ${stepIterationCount + 1} of ${ramp.iterationsPerStep}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Speed-up progress"
      aria-valuemin={0}
      aria-valuemax={rates.length}
      aria-valuenow={stepIndex + 1}
      aria-valuetext={text}
      style={styles.progress}
    >
      <View style={styles.steps}>
        {rates.map((rate, index) => (
          <View
            key={rate}
            style={[
              styles.step,
              index <= stepIndex && styles.reachedStep,
              { height: `${(100 * (index + 1)) / rates.length}%` },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color={isComplete ? 'accent' : 'textSecondary'}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  progress: { ...PANEL_ITEM_STYLE, justifyContent: 'center', gap: spacing.xxs },
  steps: {
    height: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
  },
  step: { flex: 1, backgroundColor: colors.borderStrong },
  reachedStep: { backgroundColor: colors.accent },
}));
