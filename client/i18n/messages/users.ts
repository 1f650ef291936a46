import { defineMessages } from '../defineMessages';

export const users = defineMessages({ en: {}, fr: {}, es: {} });
