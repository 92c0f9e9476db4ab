import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import alerts from './en/alerts.json';
import automation from './en/automation.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import errors from './en/errors.json';
import input from './en/input.json';
import licences from './en/licences.json';
import notifications from './en/notifications.json';
import plants from './en/plants.json';
import pro from './en/pro.json';
import reports from './en/reports.json';
import rules from './en/rules.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import statistics from './en/statistics.json';
import tariff from './en/tariff.json';
import widget from './en/widget.json';

const translation = {
  account,
  alerts,
  automation,
  common,
  dashboard,
  errors,
  input,
  licences,
  notifications,
  plants,
  pro,
  reports,
  rules,
  schedule,
  settings,
  statistics,
  tariff,
  widget,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export async function initializeTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation } },
    // Text components and notifications do not interpret markup.
    interpolation: { escapeValue: false },
  });
}
