import { useContext } from 'react';

import { Colors, type Palette, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/context/SchemeContext';

export function useTheme(): { colors: Palette; scheme: Scheme } {
  const scheme = useContext(SchemeContext);
  return { colors: Colors[scheme], scheme };
}
