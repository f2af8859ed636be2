import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';

export function EditorScreen({ route }: RootScreenProps<'Editor'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader
        title={route.params.songId ? 'Edit song' : 'New song'}
        isCancelable
      />
    </Screen>
  );
}
