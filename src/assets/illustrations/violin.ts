export const violinSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<radialGradient id="violin-burst" cx="0.46" cy="0.57" r="0.64">
<stop offset="0" stop-color="#FFE9BE" stop-opacity="0.22"/>
<stop offset="0.6" stop-color="#FFE9BE" stop-opacity="0"/>
<stop offset="0.61" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.44"/>
</radialGradient>
<linearGradient id="violin-sheen" x2="1" y2="0.25" y1="0.1">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.3" stop-color="#fff" stop-opacity="0.15"/>
<stop offset="0.34" stop-color="#fff" stop-opacity="0"/>
</linearGradient>
<linearGradient id="violin-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
<linearGradient id="violin-varnish">
<stop offset="0" stop-color="#C58A4A"/>
<stop offset="1" stop-color="#8A5030"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(141.4 63.7) rotate(21) scale(0.474)">
<path d="M0 130C-46 128-84 152-84 198-84 222-72 234-79 250-62 252-54 266-54 286-54 314-66 334-90 334-82 354-104 372-104 410-104 462-54 487 0 487 54 487 104 462 104 410 104 372 82 354 90 334 66 334 54 314 54 286 54 266 62 252 79 250 72 234 84 222 84 198 84 152 46 128 0 130Z" fill="currentColor"/>
<path d="M0 130C-46 128-84 152-84 198-84 222-72 234-79 250-62 252-54 266-54 286-54 314-66 334-90 334-82 354-104 372-104 410-104 462-54 487 0 487 54 487 104 462 104 410 104 372 82 354 90 334 66 334 54 314 54 286 54 266 62 252 79 250 72 234 84 222 84 198 84 152 46 128 0 130Z" fill="url(#violin-burst)" stroke="#A67A4C" stroke-width="2.4"/>
<path d="M0 130C-46 128-84 152-84 198-84 222-72 234-79 250-62 252-54 266-54 286-54 314-66 334-90 334-82 354-104 372-104 410-104 462-54 487 0 487 54 487 104 462 104 410 104 372 82 354 90 334 66 334 54 314 54 286 54 266 62 252 79 250 72 234 84 222 84 198 84 152 46 128 0 130Z" stroke="#1A0E06" stroke-width="1.3" opacity="0.55" transform="matrix(0.94 0 0 0.968 0 9.9)"/>
<path d="M0 130C-46 128-84 152-84 198-84 222-72 234-79 250-62 252-54 266-54 286-54 314-66 334-90 334-82 354-104 372-104 410-104 462-54 487 0 487 54 487 104 462 104 410 104 372 82 354 90 334 66 334 54 314 54 286 54 266 62 252 79 250 72 234 84 222 84 198 84 152 46 128 0 130Z" fill="url(#violin-sheen)"/>
<g fill="#120B07" stroke="#C9A26A" stroke-opacity="0.35" stroke-width="0.7">
<path d="M-24 284C-28 272-37 277-37 294-37 314-34 330-39 345-42 355-52 358-55 349-50 355-44 351-44 338-44 320-45 304-41 288-37 272-26 272-24 284Z"/>
<circle cx="-25" cy="285" r="3.8"/>
<circle cx="-53" cy="347" r="4.8"/>
<g transform="scale(-1 1)">
<path d="M-24 284C-28 272-37 277-37 294-37 314-34 330-39 345-42 355-52 358-55 349-50 355-44 351-44 338-44 320-45 304-41 288-37 272-26 272-24 284Z"/>
<circle cx="-25" cy="285" r="3.8"/>
<circle cx="-53" cy="347" r="4.8"/>
</g>
</g>
<path d="M-26-18H14M-26-48H14M26-32H-14M26-61H-14" stroke="#5A3A28" stroke-width="4.5"/>
<path d="M-23-20c-26-26-26 30 0 4zM-23-50c-26-26-26 30 0 4zM23-34c26-26 26 30 0 4zM23-63c26-26 26 30 0 4z" fill="#6B4128" stroke="#8F8375" stroke-width="1.2"/>
<g fill="url(#violin-varnish)" stroke="#4B2A16" stroke-width="1.2">
<path d="M-12 2-13-8-9-76H9L13-8 12 2Z"/>
<rect x="-21" y="-94" width="42" height="10" rx="3"/>
<rect x="-16" y="-102" width="32" height="26" rx="6"/>
<path d="M-6-106Q0-111 6-106L12-73Q0-66-12-73Z"/>
</g>
<path d="M0-107V-71" stroke="#4B2A16" stroke-width="1"/>
<path d="M-8-4-6-63H6L8-4Z" fill="#24150D"/>
<path d="M-12 0H12L21 268Q0 272-21 268Z" fill="#25201E" stroke="#8F8375" stroke-opacity="0.7" stroke-width="1.2"/>
<path d="M-9 2H-4L-7 268H-16Z" fill="#fff" opacity="0.07"/>
<path d="M-11 0H11" stroke="#66584C" stroke-width="3"/>
<path d="M-21 376Q0 366 21 376C20 410 9 440 7 482H-7C-9 440-20 410-21 376Z" fill="#25201E" stroke="#8F8375" stroke-opacity="0.7" stroke-width="1.2"/>
<path d="M16 484C-14 490-58 482-74 458-84 440-66 426-44 432-24 438-16 460 16 464Z" fill="url(#violin-walnut)" stroke="#3A2418" stroke-width="1.2"/>
<ellipse cx="-48" cy="455" rx="22" ry="14" fill="#000" opacity="0.16" transform="rotate(35 -48 455)"/>
<path d="M-23 322Q0 316 23 322V328H-23Z" fill="#EBC98E" stroke="#7A5530" stroke-width="1"/>
<path d="M-13 383-17 321-8 0-4-18M-4 380-6 320-3 0-2-48M4 380 6 320 3 0 2-60M13 383 17 321 8 0 5-32" stroke="#E4DDCF" stroke-width="0.9" opacity="0.85"/>
<path d="M-13 384h.1M-4 381h.1M4 381h.1M13 384h.1" stroke="#D9B56E" stroke-width="4.5"/>
</g>
<g transform="translate(161.9 170.3) rotate(21) scale(0.978)">
<path d="M7-129V103" stroke="#CDBB93" stroke-width="1.6"/>
<path d="M0-128Q5-20 0 116" stroke="#8A5030" stroke-width="2.4"/>
<path d="M-1-127Q0-134 8-137V-126Q3-126 1-121Z" fill="#8A5030"/>
<path d="M.8 72 0.4 90" stroke="#C9C5BD" stroke-width="3.2"/>
<path d="M1 96Q5 99 6 95H9V113H1Z" fill="#25201E" stroke="#8F8375" stroke-width="0.6"/>
<path d="M5 106h.1" stroke="#EFE5CD" stroke-width="2.6"/>
<path d="M0 116V121" stroke="#A39E96" stroke-width="3"/>
</g>
</g>
</svg>`;
