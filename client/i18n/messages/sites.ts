import { defineMessages } from '../defineMessages';

export const sites = defineMessages({ en: {}, fr: {}, es: {} });
