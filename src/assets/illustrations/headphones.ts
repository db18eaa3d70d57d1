export const headphonesSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="headphones-brass" x2="1" y2="1">
<stop offset="0" stop-color="#F0D79B"/>
<stop offset="1" stop-color="#B0853F"/>
</linearGradient>
<linearGradient id="headphones-jack" x2="0" y2="1">
<stop offset="0" stop-color="#A39E96"/>
<stop offset="0.3" stop-color="#F1EEE8"/>
<stop offset="1" stop-color="#716C66"/>
</linearGradient>
<linearGradient id="headphones-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="headphones-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<linearGradient id="headphones-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<radialGradient id="headphones-ball" cx="0.36" cy="0.32" r="0.72">
<stop offset="0" stop-color="#FAF8F3"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#716C66"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M54 228C54 276 96 278 120 266S152 256 166 264" stroke="#8F8375" stroke-width="4.4" opacity="0.8"/>
<path d="M54 228C54 276 96 278 120 266S152 256 166 264" stroke="#25201E" stroke-width="3"/>
<g transform="translate(163 262.5) rotate(22)">
<rect x="20" y="-2.2" width="22" height="4.4" rx="2.2" fill="url(#headphones-brass)" stroke="#7D6437" stroke-width="0.5"/>
<path d="M31-2v4M36-2v4" stroke="#1E1A18" stroke-width="1" stroke-linecap="butt"/>
<rect x="0" y="-4.6" width="22" height="9.2" rx="2" fill="url(#headphones-jack)" stroke="#57504A" stroke-width="0.6"/>
</g>
<path d="M39 132C34 66 70 34 120 34S206 66 201 132" stroke="#57504A" stroke-width="6.4"/>
<path d="M39 132C34 66 70 34 120 34S206 66 201 132" stroke="#C9C5BD" stroke-width="5"/>
<path d="M54 80C66 50 92 38 120 38S174 50 186 80Q184 90 175 85C162 62 142 54 120 54S78 62 65 85Q56 90 54 80Z" fill="#25201E" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M73 60l7 7M94 46l4 10M120 43v10M146 46l-4 10M167 60l-7 7" stroke="#57504A" stroke-width="0.9"/>
<path d="M33 102C40 50 78 24 120 24S200 50 207 102L193 105C186 62 156 42 120 42S54 62 47 105Z" fill="currentColor"/>
<path d="M33 102C40 50 78 24 120 24S200 50 207 102L193 105C186 62 156 42 120 42S54 62 47 105Z" fill="url(#headphones-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M43 84C56 46 86 30 120 30" stroke="#fff" stroke-width="1.8" opacity="0.3"/>
<g fill="url(#headphones-steel)" stroke="#57504A" stroke-width="0.6">
<path d="M32 99l17 3-2 12-17-3z"/>
<path d="M208 99l-17 3 2 12 17-3z"/>
</g>
<g transform="translate(54 186) rotate(-10)">
<rect x="8" y="-49" width="27" height="98" rx="13.5" fill="#25201E" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="8" y="-49" width="27" height="98" rx="13.5" fill="url(#headphones-cylinder)" opacity="0.55"/>
<path d="M25-32l8-2M26-16h8M26 0h8M26 16h8M25 32l8 2" stroke="#57504A" stroke-width="0.8"/>
<path d="M10-45C-14-45-26-30-26 0S-14 45 10 45Z" fill="currentColor"/>
<path d="M10-45C-14-45-26-30-26 0S-14 45 10 45Z" fill="url(#headphones-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="7" y="-46" width="5" height="92" rx="2" fill="url(#headphones-jack)" stroke="#57504A" stroke-width="0.6"/>
<path d="M-6-54-7 0" stroke="#57504A" stroke-width="6.2"/>
<path d="M-6-54-7 0" stroke="#DAD6CF" stroke-width="5"/>
<rect x="-11.5" y="-60" width="11" height="14" rx="3" fill="url(#headphones-steel)" stroke="#57504A" stroke-width="0.6"/>
<circle cx="-7" cy="0" r="7" fill="url(#headphones-ball)" stroke="#57504A" stroke-width="0.6"/>
</g>
<g transform="translate(186 186) scale(-1 1) rotate(-10)">
<rect x="8" y="-49" width="27" height="98" rx="13.5" fill="#25201E" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="8" y="-49" width="27" height="98" rx="13.5" fill="url(#headphones-cylinder)" opacity="0.55"/>
<path d="M25-32l8-2M26-16h8M26 0h8M26 16h8M25 32l8 2" stroke="#57504A" stroke-width="0.8"/>
<path d="M10-45C-14-45-26-30-26 0S-14 45 10 45Z" fill="currentColor"/>
<path d="M10-45C-14-45-26-30-26 0S-14 45 10 45Z" fill="url(#headphones-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="7" y="-46" width="5" height="92" rx="2" fill="url(#headphones-jack)" stroke="#57504A" stroke-width="0.6"/>
<path d="M-6-54-7 0" stroke="#57504A" stroke-width="6.2"/>
<path d="M-6-54-7 0" stroke="#DAD6CF" stroke-width="5"/>
<rect x="-11.5" y="-60" width="11" height="14" rx="3" fill="url(#headphones-steel)" stroke="#57504A" stroke-width="0.6"/>
<circle cx="-7" cy="0" r="7" fill="url(#headphones-ball)" stroke="#57504A" stroke-width="0.6"/>
</g>
</g>
</svg>`;
