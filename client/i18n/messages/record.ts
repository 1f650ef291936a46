import { defineMessages } from '../defineMessages';

export const record = defineMessages({ en: {}, fr: {}, es: {} });
