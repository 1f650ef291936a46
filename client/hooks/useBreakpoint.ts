import { useWindowDimensions } from 'react-native';

import { Breakpoints } from '@/constants/theme';

export type Breakpoint = 'phone' | 'tablet' | 'wide';

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  if (width >= Breakpoints.wide) return 'wide';
  return width >= Breakpoints.tablet ? 'tablet' : 'phone';
}
