import { createContext } from 'react';

import type { Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');
