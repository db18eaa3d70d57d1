export const drumsSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="drums-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="drums-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<linearGradient id="drums-head" x2="1" y2="1">
<stop offset="0" stop-color="#FAF5E8"/>
<stop offset="1" stop-color="#D9CEB8"/>
</linearGradient>
<linearGradient id="drums-stick" x2="0" y2="1">
<stop offset="0" stop-color="#EBC98E"/>
<stop offset="1" stop-color="#C99856"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(0 8)">
<path d="M24 126V200A96 36 0 0 0 216 200V126Z" fill="currentColor"/>
<path d="M24 126V200A96 36 0 0 0 216 200V126Z" fill="url(#drums-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M24 134A96 37 0 0 0 216 134v6A96 37 0 0 1 24 140Z" fill="#000" opacity="0.22"/>
<g fill="url(#drums-steel)" stroke="#77726B" stroke-width="0.7">
<path d="M21 194A99 37 0 0 0 219 194v9A99 37 0 0 1 21 203Z"/>
<path d="M21 124A99 37 0 0 1 219 124v10A99 37 0 0 1 21 134Z"/>
</g>
<path d="M21 131A99 37 0 0 0 219 131M21 197A99 37 0 0 0 219 197" stroke="#3A3430" stroke-width="0.7" opacity="0.5"/>
<ellipse cx="120" cy="124" rx="97" ry="35.5" fill="#8F8A82" stroke="#E9E6E0" stroke-width="2"/>
<path d="M25 126A95.3 34 0 0 1 215 126 95.3 34.5 0 0 1 25 126Z" fill="url(#drums-head)"/>
<ellipse cx="120" cy="126.5" rx="85" ry="27" stroke="#8F8375" stroke-width="0.6" opacity="0.35"/>
<ellipse cx="120" cy="127" rx="26" ry="9" fill="#8F8375" opacity="0.13"/>
<path d="M30 168v20M65 186v20M122 193v20M179 186v20M214 168v20" stroke="#000" stroke-width="10" opacity="0.22"/>
<path d="M28 140v74M63 158v74M120 165v74M177 158v74M212 140v74" stroke="#57504A" stroke-width="3.2"/>
<path d="M28 140v74M63 158v74M120 165v74M177 158v74M212 140v74" stroke="#DAD6CF" stroke-width="2"/>
<g fill="url(#drums-steel)" stroke="#57504A" stroke-width="0.6">
<rect x="23.5" y="161" width="9" height="30" rx="4.5"/>
<rect x="58.5" y="179" width="9" height="30" rx="4.5"/>
<rect x="115.5" y="186" width="9" height="30" rx="4.5"/>
<rect x="172.5" y="179" width="9" height="30" rx="4.5"/>
<rect x="207.5" y="161" width="9" height="30" rx="4.5"/>
<rect x="22" y="143" width="12" height="4.5" rx="2"/>
<rect x="22" y="205" width="12" height="4.5" rx="2"/>
<rect x="57" y="161" width="12" height="4.5" rx="2"/>
<rect x="57" y="223" width="12" height="4.5" rx="2"/>
<rect x="114" y="168" width="12" height="4.5" rx="2"/>
<rect x="114" y="230" width="12" height="4.5" rx="2"/>
<rect x="171" y="161" width="12" height="4.5" rx="2"/>
<rect x="171" y="223" width="12" height="4.5" rx="2"/>
<rect x="206" y="143" width="12" height="4.5" rx="2"/>
<rect x="206" y="205" width="12" height="4.5" rx="2"/>
</g>
<path d="M86 129 176 108M152 131 66 108" stroke="#000" stroke-width="4" opacity="0.07"/>
<path d="M0 0C0-3 5-3.4 9-1.5L48-3.4H152Q155 0 152 3.4H48L9 1.5C5 3.4 0 3 0 0Z" fill="url(#drums-stick)" stroke="#8A6234" stroke-width="0.6" transform="translate(154 128) rotate(-148)"/>
<path d="M0 0C0-3 5-3.4 9-1.5L48-3.4H152Q155 0 152 3.4H48L9 1.5C5 3.4 0 3 0 0Z" fill="url(#drums-stick)" stroke="#8A6234" stroke-width="0.6" transform="translate(84 126) rotate(-31)"/>
</g>
</g>
</svg>`;
