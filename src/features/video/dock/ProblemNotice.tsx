import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Unlink from 'lucide-react-native/icons/unlink';
import VideoOff from 'lucide-react-native/icons/video-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { formatWatchUrl } from '../../../domain/video/parseVideoLink';
import { openExternalUrl } from '../../../services/openExternalUrl';
import { useVideoSession } from '../session/VideoSessionContext';
import type { VideoProblem } from './usePlayerLifecycle';

interface NoticeContent {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: 'Retry' | 'Edit link' | 'Open in YouTube';
}

export const NOTICE_CONTENTS: Record<VideoProblem | 'resolved', NoticeContent> =
  {
    offline: {
      icon: WifiOff,
      title: 'Video unavailable offline',
      message: 'It loads again when you reconnect.',
    },
    resolved: {
      icon: Wifi,
      title: 'Back online',
      message: 'The video returns when autoscroll stops.',
    },
    timeout: {
      icon: Clock,
      title: 'The video didn’t load',
      message: 'Check your connection.',
      action: 'Retry',
    },
    playback: {
      icon: CircleAlert,
      title: 'The video stopped working',
      message: 'Your loop and marks are kept.',
      action: 'Retry',
    },
    removed: {
      icon: VideoOff,
      title: 'Video not available',
      message: 'It was removed or is private.',
      action: 'Edit link',
    },
    invalid: {
      icon: Unlink,
      title: 'This link doesn’t work',
      message: 'YouTube can’t find the video.',
      action: 'Edit link',
    },
    notEmbeddable: {
      icon: VideoOff,
      title: 'This video can’t be played here',
      action: 'Open in YouTube',
    },
  };

interface ProblemNoticeProps {
  /** Null once the problem is resolved while autoscroll holds the dock's height. */
  problem: VideoProblem | null;
  onRetry: () => void;
  onEditLink: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ProblemNotice({
  problem,
  onRetry,
  onEditLink,
  style,
}: ProblemNoticeProps): ReactNode {
  const session = useVideoSession();
  const { action, ...content } = NOTICE_CONTENTS[problem ?? 'resolved'];
  const handlers = {
    Retry: onRetry,
    'Edit link': onEditLink,
    'Open in YouTube': () =>
      openExternalUrl(
        formatWatchUrl({
          videoId: session.videoId,
          startSeconds: session.state.positionSeconds,
        }),
      ),
  };
  return (
    <Notice {...content} style={style}>
      {action && <Button label={action} onPress={handlers[action]} />}
    </Notice>
  );
}
