import { createContext } from 'react';

import type { Language } from '@/i18n/languages';

export const LanguageContext = createContext<Language>('en');
