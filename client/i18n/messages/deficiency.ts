import { defineMessages } from '../defineMessages';

export const deficiency = defineMessages({ en: {}, fr: {}, es: {} });
