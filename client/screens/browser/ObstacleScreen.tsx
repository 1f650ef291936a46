import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { PresentationProvider } from '@/context/PresentationProvider';
import { useI18n } from '@/hooks/useI18n';

const ICONS = { otherTab: 'copy', insecure: 'lock' } as const;

interface Props {
  obstacle: keyof typeof ICONS;
}

/** Takes the app's place in a tab where it cannot run. */
export function ObstacleScreen({ obstacle }: Props): ReactElement {
  return (
    <PresentationProvider>
      <Page>
        <Explanation obstacle={obstacle} />
      </Page>
    </PresentationProvider>
  );
}

function Explanation({ obstacle }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={ICONS[obstacle]}
      title={t(`browser.${obstacle}.title`)}
      message={t(`browser.${obstacle}.message`)}
    />
  );
}
