import { defineMessages } from '../defineMessages';

export const dashboard = defineMessages({ en: {}, fr: {}, es: {} });
