export const trumpetSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="trumpet-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="trumpet-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="trumpet-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<linearGradient id="trumpet-horn" x2="0" y2="1">
<stop offset="0" stop-color="#fff" stop-opacity="0.3"/>
<stop offset="0.48" stop-color="#fff" stop-opacity="0.08"/>
<stop offset="0.52" stop-color="#140A04" stop-opacity="0.2"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.36"/>
</linearGradient>
<radialGradient id="trumpet-throat" cx="0.35">
<stop offset="0" stop-color="#140A04" stop-opacity="0.7"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.1"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(115.6 163.8) rotate(-52) scale(0.987)">
<path d="M-38-14H-84C-114-14-114 30-84 30H-38" stroke="#8F8375" stroke-width="8.6" opacity="0.8"/>
<path d="M-38-14H-84C-114-14-114 30-84 30H-38" stroke="currentColor" stroke-width="7"/>
<path d="M-38-14H-84C-114-14-114 30-84 30H-38" stroke="#140A04" stroke-width="2.5" opacity="0.28" transform="translate(0 2.1)"/>
<path d="M-38-14H-84C-114-14-114 30-84 30H-38" stroke="#fff" stroke-width="1.5" opacity="0.42" transform="translate(0 -1.4)"/>
<path d="M-40-17.5H30C90-19 128-20 146-52V24C128-8 90-9 30-10.5H-40Z" fill="currentColor"/>
<path d="M-40-17.5H30C90-19 128-20 146-52V24C128-8 90-9 30-10.5H-40Z" fill="url(#trumpet-horn)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M20-16C90-17 126-19 143-42 130-16 90-14 20-16Z" fill="#fff" opacity="0.45"/>
<ellipse cx="146" cy="-14" rx="8" ry="39" fill="currentColor"/>
<ellipse cx="146" cy="-14" rx="8" ry="39" fill="url(#trumpet-throat)" stroke="#C9B48A" stroke-width="1.8"/>
<path d="M58-4V26M-74-4V28" stroke="#A39E96" stroke-width="2.4"/>
<path d="M-124-4H66C90-4 90 28 66 28H-4" stroke="#8F8375" stroke-width="7.6" opacity="0.8"/>
<path d="M-124-4H66C90-4 90 28 66 28H-4" stroke="currentColor" stroke-width="6"/>
<path d="M-124-4H66C90-4 90 28 66 28H-4" stroke="#140A04" stroke-width="2.2" opacity="0.28" transform="translate(0 1.8)"/>
<path d="M-124-4H66C90-4 90 28 66 28H-4" stroke="#fff" stroke-width="1.3" opacity="0.42" transform="translate(0 -1.2)"/>
<path d="M-4 18H42C56 18 56 38 42 38H-4M-38 8H-62C-72 8-72 21-62 21H-38" stroke="#8F8375" stroke-width="7" opacity="0.8"/>
<path d="M-4 18H42C56 18 56 38 42 38H-4M-38 8H-62C-72 8-72 21-62 21H-38" stroke="currentColor" stroke-width="5.4"/>
<path d="M-4 18H42C56 18 56 38 42 38H-4M-38 8H-62C-72 8-72 21-62 21H-38" stroke="#140A04" stroke-width="1.9" opacity="0.28" transform="translate(0 1.6)"/>
<path d="M-4 18H42C56 18 56 38 42 38H-4M-38 8H-62C-72 8-72 21-62 21H-38" stroke="#fff" stroke-width="1.2" opacity="0.42" transform="translate(0 -1.1)"/>
<path d="M-124-4h16M48-4h14M56 28h8M28 18h10M28 38h10" stroke="#C9C5BD" stroke-width="7" stroke-linecap="butt"/>
<path d="M14-8C12-24 26-26 26-19M68 33l10-2" stroke="#A39E96" stroke-width="2"/>
<circle cx="20" cy="9" r="5.5" stroke="#A39E96" stroke-width="2"/>
<path d="M-124-6.5-139-6Q-142-11-148-11H-151V3H-148Q-142 3-139-2L-124-1.5Z" fill="url(#trumpet-chrome)" stroke="#77726B" stroke-width="0.7"/>
<path d="M-41.5-20h11v66h-11zM-26.5-20h11v66h-11zM-11.5-20h11v66h-11z" fill="currentColor"/>
<g fill="url(#trumpet-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8">
<rect x="-41.5" y="-20" width="11" height="66"/>
<rect x="-26.5" y="-20" width="11" height="66"/>
<rect x="-11.5" y="-20" width="11" height="66"/>
</g>
<path d="M-36-36v12M-21-36v12M-6-36v12" stroke="#A39E96" stroke-width="3"/>
<g fill="url(#trumpet-steel)" stroke="#77726B" stroke-width="0.6">
<rect x="-42.5" y="-25" width="13" height="7" rx="1.5"/>
<rect x="-42.5" y="44" width="13" height="5" rx="1.5"/>
<rect x="-42.5" y="-39" width="13" height="4" rx="1.5"/>
<rect x="-42.5" y="-3" width="13" height="2.5" rx="1.5"/>
<rect x="-27.5" y="-25" width="13" height="7" rx="1.5"/>
<rect x="-27.5" y="44" width="13" height="5" rx="1.5"/>
<rect x="-27.5" y="-39" width="13" height="4" rx="1.5"/>
<rect x="-27.5" y="-3" width="13" height="2.5" rx="1.5"/>
<rect x="-12.5" y="-25" width="13" height="7" rx="1.5"/>
<rect x="-12.5" y="44" width="13" height="5" rx="1.5"/>
<rect x="-12.5" y="-39" width="13" height="4" rx="1.5"/>
<rect x="-12.5" y="-3" width="13" height="2.5" rx="1.5"/>
</g>
<path d="M-40-39.5h8M-25-39.5h8M-10-39.5h8" stroke="#F7F0DE" stroke-width="1.8"/>
</g>
</g>
</svg>`;
