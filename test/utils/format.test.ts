import {
  formatEnergy,
  formatMoney,
  formatNumber,
  formatPrice,
  formatRecentTime,
} from '@/utils/format';

import { NOW } from '../support/builders';

it('groups thousands', () => {
  expect(formatNumber(1234567.891, 1)).toBe('1,234,567.9');
});

it('drops the sign of a value that rounds to zero', () => {
  expect(formatNumber(-0.4)).toBe('0');
});

it('shows unknown energy as a dash', () => {
  expect(formatEnergy(undefined)).toBe('–\u00A0kWh');
});

it('keeps the zeros of a whole price', () => {
  expect(formatPrice(100)).toBe('100p');
});

it('puts the minus sign before the pound sign', () => {
  expect(formatMoney(-82)).toBe('−£0.82');
});

it('adds the date to a time on another day of the plant', () => {
  const at = Date.parse('2026-06-16T22:30:00Z');

  expect(formatRecentTime(at, NOW, 'Europe/London')).toBe('16 Jun, 23:30');
});
