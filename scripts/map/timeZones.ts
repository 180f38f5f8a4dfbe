import { readFileSync } from 'node:fs';

/** The system's copy of the tz database, which is in the public domain. */
const ZONE_DIRECTORY = '/usr/share/zoneinfo';
const ZONE_PATTERN = /^\w\w\t([+-]\d{4})\d*([+-]\d{5})\d*\t(\S+)/gm;
const LINK_PATTERN = /^L (\S+) (\S+\/\S+)$/gm;

/** Parses `±DDMM` or `±DDDMM` to one decimal. */
function parseDegrees(text: string): number {
  const value = Number(text);
  return Number((Math.trunc(value / 100) + (value % 100) / 60).toFixed(1));
}

function listMatches(fileName: string, pattern: RegExp) {
  return readFileSync(`${ZONE_DIRECTORY}/${fileName}`, 'utf8').matchAll(pattern);
}

/** Returns `lat,lng` of each zone's main city, also under the former names that phones report. */
export function buildTimeZones(): Partial<Record<string, string>> {
  const zones: Partial<Record<string, string>> = {};
  for (const [, lat = '', lng = '', name = ''] of listMatches('zone.tab', ZONE_PATTERN)) {
    zones[name] = `${parseDegrees(lat)},${parseDegrees(lng)}`;
  }
  for (const [, name = '', formerName = ''] of listMatches('tzdata.zi', LINK_PATTERN)) {
    zones[formerName] ??= zones[name];
  }
  return zones;
}
