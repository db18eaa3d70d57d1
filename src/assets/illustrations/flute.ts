export const fluteSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="flute-tube" x2="0" y2="1">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="flute-jack" x2="0" y2="1">
<stop offset="0" stop-color="#A39E96"/>
<stop offset="0.3" stop-color="#F1EEE8"/>
<stop offset="1" stop-color="#716C66"/>
</linearGradient>
<linearGradient id="flute-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<radialGradient id="flute-ball" cx="0.36" cy="0.32" r="0.72">
<stop offset="0" stop-color="#FAF8F3"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#716C66"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(120.5 149.5) rotate(-54) scale(0.989)">
<rect x="-160" y="-7" width="316" height="14" rx="1" fill="currentColor"/>
<rect x="-160" y="-7" width="316" height="14" rx="1" fill="url(#flute-tube)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-157-3.6H153" stroke="#fff" stroke-width="1.2" opacity="0.42"/>
<g fill="url(#flute-jack)" stroke="#57504A" stroke-width="0.6">
<rect x="-162" y="-8" width="4" height="16" rx="1"/>
<rect x="-104" y="-8" width="7" height="16" rx="1"/>
<rect x="66" y="-8" width="4" height="16" rx="1"/>
<rect x="84" y="-8" width="4" height="16" rx="1"/>
<path d="M153-8h6q5 2 5 8t-5 8h-6z"/>
</g>
<ellipse cx="123" cy="1.4" rx="14" ry="8.6" fill="#000" opacity="0.22"/>
<ellipse cx="124" cy="0" rx="14" ry="8.8" fill="url(#flute-chrome)" stroke="#57504A" stroke-width="0.6"/>
<ellipse cx="124" cy="0" rx="5" ry="3.8" fill="#17100C" stroke="#F1EEE8" stroke-width="0.6"/>
<path d="M-148-10H-108M-90-10H56M-146-10v6M-131-10v6M-116-10v6M-84-10v6M-69-10v6M-54-10v6M-39-10v6M7-10v6M22-10v6M38-10v6M-23-10v6M-8-10v6M53-10v8M-30 10H-2M-28 10q-2 7-9 6M18 8v4h14" stroke="#57504A" stroke-width="2.8"/>
<path d="M-148-10H-108M-90-10H56M-146-10v6M-131-10v6M-116-10v6M-84-10v6M-69-10v6M-54-10v6M-39-10v6M7-10v6M22-10v6M38-10v6M-23-10v6M-8-10v6M53-10v8M-30 10H-2M-28 10q-2 7-9 6M18 8v4h14" stroke="#DAD6CF" stroke-width="1.6"/>
<path d="M-149-10h.1M-107-10h.1M-91-10h.1M-31-10h.1M14-10h.1M57-10h.1" stroke="#77726B" stroke-width="4.6"/>
<path d="M-149-10h.1M-107-10h.1M-91-10h.1M-31-10h.1M14-10h.1M57-10h.1" stroke="#F1EEE8" stroke-width="3.2"/>
<path d="M-36 16h-5M-108 5v7M-103 7v6M-76 8v2M-61 8v2M28 12h7" stroke="#57504A" stroke-width="4.6"/>
<path d="M-36 16h-5M-108 5v7M-103 7v6M-76 8v2M-61 8v2M28 12h7" stroke="#DAD6CF" stroke-width="3.4"/>
<path d="M-146.8 1.2h.1M-131.8 1.2h.1M-116.8 1.2h.1M-84.8 1.2h.1M-69.8 1.2h.1M-54.8 1.2h.1M-39.8 1.2h.1M6.2 1.2h.1M21.2 1.2h.1M37.2 1.2h.1M-23.8 3.2h.1M-8.8 3.2h.1" stroke="#000" stroke-width="13.4" opacity="0.25"/>
<g fill="url(#flute-ball)" stroke="#57504A" stroke-width="0.7">
<circle cx="-146" cy="0" r="6.3"/>
<circle cx="-131" cy="0" r="6.3"/>
<circle cx="-116" cy="0" r="6.3"/>
<circle cx="-84" cy="0" r="6.3"/>
<circle cx="-69" cy="0" r="6.3"/>
<circle cx="-54" cy="0" r="6.3"/>
<circle cx="-39" cy="0" r="6.3"/>
<circle cx="7" cy="0" r="6.3"/>
<circle cx="22" cy="0" r="6.3"/>
<circle cx="38" cy="0" r="6.3"/>
<circle cx="-23" cy="2" r="6.3"/>
<circle cx="-8" cy="2" r="6.3"/>
<circle cx="53" cy="0" r="4.2"/>
</g>
<path d="M-146 0h.1M-131 0h.1M-116 0h.1M-84 0h.1M-69 0h.1M-54 0h.1M-39 0h.1M7 0h.1M22 0h.1M38 0h.1M-23 2h.1M-8 2h.1" stroke="#8F8A82" stroke-width="7.4"/>
<path d="M-146 0h.1M-131 0h.1M-116 0h.1M-84 0h.1M-69 0h.1M-54 0h.1M-39 0h.1M7 0h.1M22 0h.1M38 0h.1M-23 2h.1M-8 2h.1" stroke="#E9E6E0" stroke-width="6.2"/>
<path d="M-84 0h.1M-69 0h.1M-54 0h.1M7 0h.1M-8 2h.1" stroke="#3A3430" stroke-width="3.4"/>
</g>
</g>
</svg>`;
