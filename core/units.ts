import { roundTo } from './numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const GLASS_ML = 250;

const ML_PER_FL_OZ = 29.5735295625;
const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;

export const flOzToMl = (flOz: number) => Math.round(flOz * ML_PER_FL_OZ);
export const mlToFlOz = (ml: number) => ml / ML_PER_FL_OZ;

// Kept to the gram and the tenth of a millimeter, so that a typed value always reads back the same.
export const lbToKg = (lb: number) => roundTo(lb * KG_PER_LB, 3);
export const kgToLb = (kg: number) => kg / KG_PER_LB;
export const inchesToCm = (inches: number) => roundTo(inches * CM_PER_INCH, 2);
export const cmToInches = (cm: number) => cm / CM_PER_INCH;

const US_ZONES =
  /^(US\/|Pacific\/Honolulu|America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Indiana|Kentucky|Louisville|North_Dakota))/;

/** The units to offer first on a phone that is set to this IANA zone. */
export const usualUnitsIn = (timeZone: string): Units =>
  US_ZONES.test(timeZone) ? 'imperial' : 'metric';
