import type { ActivityType } from '../api/generated';

export type ToneName = ActivityType | 'primary' | 'neutral' | 'success' | 'warning' | 'error';

/** `foreground` keeps a contrast of 4.5:1 on `background`, on cards and on the page. */
type Tone = { foreground: string; background: string };

const lightColors = {
  primary: '#1F7A1F',
  /** Fills that carry onFill text. */
  primaryFill: '#1F7A1F',
  primaryFillEnd: '#155E15',
  errorFill: '#C02626',
  onFill: '#FFFFFF',
  page: '#F8FBF8',
  card: '#FFFFFF',
  track: '#E9F2E6',
  cardBorder: '#E1EFDD',
  chipBorder: '#B6D7A8',
  fieldBorder: '#7F9A7A',
  text: '#1C3D1C',
  secondary: '#4A5C4A',
  muted: '#5B6B5B',
  error: '#C02626',
  backdrop: 'rgba(12, 26, 12, 0.5)',
  shadow: 'rgba(21, 94, 21, 0.3)',
  toast: '#1C3D1C',
  toastAction: '#A7E8A0',
};

export type ColorName = keyof typeof lightColors;

export type Theme = {
  name: 'light' | 'dark';
  colors: Record<ColorName, string>;
  tones: Record<ToneName, Tone>;
};

const lightTheme: Theme = {
  name: 'light',
  colors: lightColors,
  tones: {
    primary: { foreground: '#1F7A1F', background: '#E4F3E1' },
    neutral: { foreground: '#4A5C4A', background: '#F0F6EE' },
    success: { foreground: '#047857', background: '#D1FAE5' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    error: { foreground: '#C02626', background: '#FFF5F5' },
    sowing: { foreground: '#1F7A1F', background: '#E4F3E1' },
    harvest: { foreground: '#C2410C', background: '#FFF1E3' },
    watering: { foreground: '#1D4ED8', background: '#DBEAFE' },
    fertilizing: { foreground: '#7A5236', background: '#F3EBE2' },
    treatment: { foreground: '#6D28D9', background: '#EDE9FE' },
    maintenance: { foreground: '#0E7490', background: '#D9F6FA' },
  },
};

const darkTheme: Theme = {
  name: 'dark',
  colors: {
    primary: '#7FD07A',
    primaryFill: '#278027',
    primaryFillEnd: '#1B641B',
    errorFill: '#C02626',
    onFill: '#FFFFFF',
    page: '#0F1710',
    card: '#18231A',
    track: '#243326',
    cardBorder: '#28382A',
    chipBorder: '#3E5A3F',
    fieldBorder: '#62805F',
    text: '#E8F2E6',
    secondary: '#BBCBB9',
    muted: '#9DB09B',
    error: '#FF9B94',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.5)',
    toast: '#334A35',
    toastAction: '#A7E8A0',
  },
  tones: {
    primary: { foreground: '#7FD07A', background: '#1E3820' },
    neutral: { foreground: '#BBCBB9', background: '#223024' },
    success: { foreground: '#6EE7B7', background: '#12382B' },
    warning: { foreground: '#FCD677', background: '#3B2F10' },
    error: { foreground: '#FF9B94', background: '#3D1C1A' },
    sowing: { foreground: '#7FD07A', background: '#1E3820' },
    harvest: { foreground: '#FDB07A', background: '#3F2615' },
    watering: { foreground: '#9CC2FF', background: '#1A2C4D' },
    fertilizing: { foreground: '#DDBB9C', background: '#362A20' },
    treatment: { foreground: '#C9B6FD', background: '#2E2450' },
    maintenance: { foreground: '#7ADCEE', background: '#123540' },
  },
};

export const themes = { light: lightTheme, dark: darkTheme };
