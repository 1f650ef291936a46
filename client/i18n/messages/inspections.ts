import { defineMessages } from '../defineMessages';

export const inspections = defineMessages({ en: {}, fr: {}, es: {} });
