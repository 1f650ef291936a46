import { defineMessages } from '../defineMessages';

export const layout = defineMessages({ en: {}, fr: {}, es: {} });
