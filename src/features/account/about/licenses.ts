import notices from '../../../../assets/licenses.json';

export interface PackageLicense {
  name: string;
  /** An SPDX expression, such as `MIT`. */
  license: string;
  copyright: string;
  /** Packages with the same terms share one entry of `texts`. */
  textIndex: number;
}

export const PACKAGE_LICENSES: PackageLicense[] = notices.packages;

export function getLicenseText({ copyright, textIndex }: PackageLicense): string {
  return [copyright, notices.texts[textIndex]].filter(Boolean).join('\n\n');
}
