/** 390 × 220, drawn for the `panel` fill. */
export const SIGN_IN_SVG = `<svg viewBox="0 0 390 220">
  <path d="M-240 220V140h44v26h40v-38h36v44h48v-34h38v12h60v-22h34v92zM250 220V128h44v30h52v-44h44V220z" fill="#1E242B" />
  <path d="M306 220V36l7 -30l7 30V220M110 46H378V36H120zM313 6L160 36M313 6L372 36" fill="none" stroke="#FFD21E" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  <path d="M306 46l14 14l-14 14l14 14l-14 14l14 14l-14 14l14 14l-14 14l14 14l-14 14l14 14l-14 14M120 36l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10l10 -10l10 10" fill="none" stroke="#FFD21E" stroke-width="1.2" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="354" y="46" width="22" height="15" fill="#FFD21E" rx="2"/>
  <rect x="292" y="47" width="16" height="16" fill="#FFD21E" rx="3"/>
  <rect x="46" y="116" width="50" height="36" fill="#2F363F" />
  <rect x="60" y="127" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="96" y="116" width="50" height="36" fill="#2F363F" />
  <rect x="110" y="127" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="46" y="152" width="50" height="36" fill="#2F363F" />
  <rect x="60" y="163" width="22" height="16" fill="#F6F4EE" rx="1.500"/>
  <rect x="96" y="152" width="50" height="36" fill="#2F363F" />
  <rect x="110" y="163" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="146" y="152" width="50" height="36" fill="#2F363F" />
  <rect x="160" y="163" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="196" y="152" width="50" height="36" fill="#2F363F" />
  <rect x="210" y="163" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="46" y="188" width="50" height="36" fill="#2F363F" />
  <rect x="60" y="199" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="96" y="188" width="50" height="36" fill="#2F363F" />
  <rect x="110" y="199" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="146" y="188" width="50" height="36" fill="#2F363F" />
  <rect x="160" y="199" width="22" height="16" fill="#F6F4EE" rx="1.500"/>
  <rect x="196" y="188" width="50" height="36" fill="#2F363F" />
  <rect x="210" y="199" width="22" height="16" fill="#14181D" rx="1.500"/>
  <rect x="44" y="114" width="4" height="106" fill="#69717B" />
  <rect x="94" y="114" width="4" height="106" fill="#69717B" />
  <rect x="144" y="114" width="4" height="106" fill="#69717B" />
  <rect x="194" y="124" width="4" height="106" fill="#69717B" />
  <rect x="244" y="124" width="4" height="106" fill="#69717B" />
  <rect x="38" y="112" width="116" height="5" fill="#9299A1" />
  <rect x="38" y="149" width="216" height="5" fill="#9299A1" />
  <rect x="38" y="185" width="216" height="5" fill="#9299A1" />
  <path d="M195 124v-7m2.500 0v7M245 124v-7m2.500 0v7M40 112V98h56M40 105h56M68 98v14M96 98v14" fill="none" stroke="#69717B" stroke-width="1" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="192" y="46" width="14" height="5" fill="#FFD21E" />
  <path d="M199 50V76l-18 14M199 76l18 14" fill="none" stroke="#B4B6B5" stroke-width="1.2" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="170" y="90" width="58" height="7" fill="#F6F4EE" rx="1"/>
  <g transform="translate(130 112)">
  <path d="M-2.500 -12V-2M2.500 -12V-2" fill="none" stroke="#B4B6B5" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" />
  <path d="M4 -21l8-5" fill="none" stroke="#B4B6B5" stroke-width="3" stroke-linecap="round" stroke-linejoin="round" />
  <rect x="-5" y="-24" width="10" height="13" fill="#FFD21E" rx="2.500"/>
  <circle cx="0" cy="-28" r="3.2" fill="#B4B6B5" />
  <path d="M-4 -29a4 4.400 0 0 1 8 0h2v1h-10z" fill="#fff" />
  </g>
</svg>`;
