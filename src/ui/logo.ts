/** Returns the SVG elements of the logo, a sailing boat inside a returning arrow, in a 100×100 box. */
export function buildLogoElements(arrowColor: string, boatColor: string): string {
  return `
    <path d="M19.7 32.5A35 35 0 1 1 15.5 56" fill="none" stroke="${arrowColor}" stroke-width="6.5" stroke-linecap="round"/>
    <path d="M11.5 25.5L14 42L29 34.5Z" fill="${arrowColor}" stroke="${arrowColor}" stroke-width="3" stroke-linejoin="round"/>
    <path d="M52 27V57H69Q66 40 52 27ZM48 34V57H35ZM31 61H71Q68 69 62 71H40Q34 69 31 61Z" fill="${boatColor}"/>`;
}
