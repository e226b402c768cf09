/** The logo of the app's sign-in screen and of the server's web page. */
export const APP_ICON_SVG = `<svg viewBox="0 0 1024 1024">
  <rect x="0" y="0" width="1024" height="1024" fill="#FFD21E" rx="230"/>
  <path d="M224 640V560C224 436 292 334 396 294L408 384a14 14 0 0 0 28-2L426 280q-2-34 32-38q54-8 108 0q34 4 32 38L588 382a14 14 0 0 0 28 2L628 294C732 334 800 436 800 560V640Q512 700 224 640z" fill="#14181D" />
  <path d="M214 666Q512 730 810 666l40 30q22 20-6 36C744 758 672 798 512 798S280 758 180 732q-28-16-6-36z" fill="#14181D" />
  <rect x="344" y="502" width="40" height="56" fill="#FFD21E" rx="20"/>
  <rect x="418" y="468" width="40" height="124" fill="#FFD21E" rx="20"/>
  <rect x="492" y="434" width="40" height="192" fill="#FFD21E" rx="20"/>
  <rect x="566" y="468" width="40" height="124" fill="#FFD21E" rx="20"/>
  <rect x="640" y="502" width="40" height="56" fill="#FFD21E" rx="20"/>
</svg>`;
