import { defineMessages } from '../defineMessages';

export const list = defineMessages({ en: {}, fr: {}, es: {} });
