import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native/pure';
import { configureGlobal } from 'fast-check';
import { discardFailedWrites } from '../src/database/hooks/failedWrites';

configureGlobal({ seed: 20270110 });
configure({ asyncUtilTimeout: 15_000 });

// The query cache's five-minute expiry timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(discardFailedWrites);
