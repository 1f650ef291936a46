import type { ReactElement } from 'react';

import { useBreakpoint } from '@/hooks/useBreakpoint';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A screen's main action in its header band. A phone has room for the icon alone. */
export function BandButton(props: Props): ReactElement {
  const isPhone = useBreakpoint() === 'phone';
  return isPhone ? (
    <IconButton variant="band" {...props} />
  ) : (
    <Button compact variant="band" {...props} />
  );
}
