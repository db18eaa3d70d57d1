export const ukuleleSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<radialGradient id="ukulele-burst" cx="0.46" cy="0.57" r="0.64">
<stop offset="0" stop-color="#FFE9BE" stop-opacity="0.22"/>
<stop offset="0.6" stop-color="#FFE9BE" stop-opacity="0"/>
<stop offset="0.61" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.44"/>
</radialGradient>
<linearGradient id="ukulele-sheen" x2="1" y2="0.25" y1="0.1">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.3" stop-color="#fff" stop-opacity="0.15"/>
<stop offset="0.34" stop-color="#fff" stop-opacity="0"/>
</linearGradient>
<linearGradient id="ukulele-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
<clipPath id="ukulele-body">
<path d="M0 175C-40 175-67 186-67 224-67 250-53 260-53 280-53 302-86 318-86 360-86 402-48 419 0 419 48 419 86 402 86 360 86 318 53 302 53 280 53 260 67 250 67 224 67 186 40 175 0 175Z"/>
</clipPath>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(169.1 72.8) rotate(30) scale(0.526)">
<path d="M0 175C-40 175-67 186-67 224-67 250-53 260-53 280-53 302-86 318-86 360-86 402-48 419 0 419 48 419 86 402 86 360 86 318 53 302 53 280 53 260 67 250 67 224 67 186 40 175 0 175Z" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="5.4"/>
<g clip-path="url(#ukulele-body)">
<path d="M-74 170V420M-62 170V420M-47 170V420M-38 170V420M-24 170V420M-12 170V420M0 170V420M12 170V420M24 170V420M38 170V420M47 170V420M62 170V420M74 170V420" stroke="#2A180A" stroke-width="1.6" opacity="0.07"/>
</g>
<path d="M0 175C-40 175-67 186-67 224-67 250-53 260-53 280-53 302-86 318-86 360-86 402-48 419 0 419 48 419 86 402 86 360 86 318 53 302 53 280 53 260 67 250 67 224 67 186 40 175 0 175Z" fill="url(#ukulele-burst)" stroke="#E8DAB8" stroke-width="3"/>
<path d="M0 175C-40 175-67 186-67 224-67 250-53 260-53 280-53 302-86 318-86 360-86 402-48 419 0 419 48 419 86 402 86 360 86 318 53 302 53 280 53 260 67 250 67 224 67 186 40 175 0 175Z" fill="url(#ukulele-sheen)"/>
<circle cy="259" r="28" stroke="#3A2418" stroke-width="7"/>
<path d="M0 231h.1M7.2 232h.1M14 234.8h.1M19.8 239.2h.1M24.2 245h.1M27 251.8h.1M28 259h.1M27 266.2h.1M24.2 273h.1M19.8 278.8h.1M14 283.2h.1M7.2 286h.1M0 287h.1M-7.2 286h.1M-14 283.2h.1M-19.8 278.8h.1M-24.2 273h.1M-27 266.2h.1M-28 259h.1M-27 251.8h.1M-24.2 245h.1M-19.8 239.2h.1M-14 234.8h.1M-7.2 232h.1" stroke="#EFE5CD" stroke-width="3.4"/>
<circle cy="259" r="23" fill="#17100C" stroke="#C9A26A" stroke-width="1.5"/>
<rect x="-34" y="341" width="68" height="23" rx="4" fill="#3A2418" stroke="#96683F" stroke-width="1.2"/>
<path d="M-25 348H25" stroke="#F7F0DE" stroke-width="3"/>
<path d="M-19.5 358h.1M-6.5 358h.1M6.5 358h.1M19.5 358h.1" stroke="#EFE5CD" stroke-width="4.5"/>
<path d="M-38-36H38M-40-67H40" stroke="#A39E96" stroke-width="4"/>
<g fill="#EFE5CD" stroke="#8F8375" stroke-width="1.2">
<ellipse cx="-41" cy="-36" rx="6" ry="8.5"/>
<ellipse cx="-43" cy="-67" rx="6" ry="8.5"/>
<ellipse cx="43" cy="-67" rx="6" ry="8.5"/>
<ellipse cx="41" cy="-36" rx="6" ry="8.5"/>
</g>
<path d="M0 1C-6 1-12 1-18 1-18-10-22-16-25-22-26-44-28-66-31-86-20-86-10-90 0-97 10-90 20-86 31-86 28-66 26-44 25-22 22-16 18-10 18 1 12 1 6 1 0 1Z" fill="url(#ukulele-walnut)" stroke="#96683F" stroke-width="1.3"/>
<path d="M-18 0H18L23 214Q8 215 0 222-8 215-23 214Z" fill="#4B2E20" stroke="#96683F" stroke-width="1.3"/>
<path d="M-18 20H18M-18 38H18M-19 56H19M-19 72H19M-19 88H19M-20 102H20M-20 116H20M-20 129H20M-21 141H21M-21 153H21M-21 164H21M-21 174H21M-22 184H22M-22 194H22M-22 202H22M-22 210H22" stroke="#B9B0A2" stroke-width="1.3"/>
<path d="M0 80h.1M0 109h.1M0 147h.1M0 169h.1" stroke="#EFE5CD" stroke-width="5"/>
<path d="M-17 0H17" stroke="#F7F0DE" stroke-width="4"/>
<path d="M-14-36h.1M-16-67h.1M16-67h.1M14-36h.1" stroke="#9A958D" stroke-width="10"/>
<path d="M-14-36h.1M-16-67h.1M16-67h.1M14-36h.1" stroke="#F1EEE8" stroke-width="6"/>
<path d="M-19.5 358-13.5 0-14-36M-6.5 358-4.5 0-16-67M6.5 358 4.5 0 16-67M19.5 358 13.5 0 14-36" stroke="#F7F0DE" stroke-width="1.2" opacity="0.85"/>
</g>
</g>
</svg>`;
