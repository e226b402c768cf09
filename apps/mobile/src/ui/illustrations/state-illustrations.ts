/** SVG documents of 260 × 170 whose outlines use `currentColor`. */
export const STATE_ILLUSTRATIONS = {
  empty: `<svg viewBox="0 0 260 170">
  <path d="M190 166V34l7 -30l7 30V166M52 44H252V34H62zM197 4L102 34M197 4L246 34" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  <path d="M190 44l14 14l-14 14l14 14l-14 14l14 14l-14 14l14 14l-14 14M62 34l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10" fill="none" stroke="currentColor" stroke-width="1.2" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="228" y="44" width="22" height="15" fill="currentColor" rx="2"/>
  <rect x="176" y="45" width="16" height="16" fill="currentColor" rx="3"/>
  <path d="M4 167H256" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  <path d="M30 166V118H150V166M30 142H150M70 118v48M110 118v48" fill="none" stroke="#878275" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round" stroke-dasharray="4 5"/>
  <path d="M90 44V64l-14 14M90 64l14 14" fill="none" stroke="currentColor" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="70" y="78" width="40" height="24" fill="#FFD21E" rx="2" stroke="currentColor" stroke-width="2"/>
</svg>`,
  error: `<svg viewBox="0 0 260 170">
  <path d="M28 166l19-70h10l19 70M184 166l19-70h10l19 70" fill="none" stroke="#878275" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round" stroke-dasharray="4 5"/>
  <g transform="translate(130 167)">
  <path d="M-9 -124h18L38 -10H-38z" fill="#FFD21E" stroke="currentColor" stroke-width="2" stroke-linejoin="round"/>
  <path d="M-16.6 -94h33.2l5.1 20h-43.400zM-26.800 -54h53.600l5.100 20h-63.800z" fill="#fff" stroke="currentColor" stroke-width="2" stroke-linejoin="round"/>
  <rect x="-50" y="-10" width="100" height="10" fill="currentColor" rx="3"/>
  </g>
  <path d="M130 12v16M102 22l9 12M158 22l-9 12" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  <path d="M4 167H256" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
</svg>`,
  noAccess: `<svg viewBox="0 0 260 170">
  <path d="M62 60V166M70 60V166M190 60V166M198 60V166" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  <circle cx="66" cy="48" r="12" fill="#FFD21E" stroke="currentColor" stroke-width="2" stroke-linejoin="round"/>
  <rect x="46" y="158" width="40" height="9" fill="currentColor" rx="3"/>
  <circle cx="194" cy="48" r="12" fill="#FFD21E" stroke="currentColor" stroke-width="2" stroke-linejoin="round"/>
  <rect x="174" y="158" width="40" height="9" fill="currentColor" rx="3"/>
  <rect x="30" y="72" width="200" height="26" fill="#FFD21E" stroke="currentColor" stroke-width="2" stroke-linejoin="round" rx="3"/>
  <path d="M34 98l18-26h18l-18 26z" fill="#14181D" />
  <path d="M73 98l18-26h18l-18 26z" fill="#14181D" />
  <path d="M112 98l18-26h18l-18 26z" fill="#14181D" />
  <path d="M151 98l18-26h18l-18 26z" fill="#14181D" />
  <path d="M190 98l18-26h18l-18 26z" fill="#14181D" />
  <rect x="30" y="118" width="200" height="26" fill="#FFD21E" stroke="currentColor" stroke-width="2" stroke-linejoin="round" rx="3"/>
  <path d="M34 144l18-26h18l-18 26z" fill="#14181D" />
  <path d="M73 144l18-26h18l-18 26z" fill="#14181D" />
  <path d="M112 144l18-26h18l-18 26z" fill="#14181D" />
  <path d="M151 144l18-26h18l-18 26z" fill="#14181D" />
  <path d="M190 144l18-26h18l-18 26z" fill="#14181D" />
  <circle cx="130" cy="108" r="33" fill="#fff" stroke="currentColor" stroke-width="2" stroke-linejoin="round"/>
  <path d="M121 104v-7a9 9 0 0 1 18 0v7" fill="none" stroke="#14181D" stroke-width="3" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="115" y="103" width="30" height="22" fill="#14181D" rx="4"/>
  <circle cx="130" cy="114" r="3" fill="#fff" />
  <path d="M4 167H256" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
</svg>`,
};
