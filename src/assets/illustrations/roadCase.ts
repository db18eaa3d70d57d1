export const roadCaseSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="road-case-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="road-case-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<radialGradient id="road-case-ball" cx="0.36" cy="0.32" r="0.72">
<stop offset="0" stop-color="#FAF8F3"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#716C66"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M52 232h.1M188 232h.1" stroke="#6A6058" stroke-width="25"/>
<path d="M52 232h.1M188 232h.1" stroke="#2A2522" stroke-width="23.4"/>
<path d="M52 232h.1M188 232h.1" stroke="#8F8A82" stroke-width="13"/>
<path d="M38 213h26v5h-3l-5 16q-4 4-8 0l-7-16h-3zM174 213h26v5h-3l-5 16q-4 4-8 0l-7-16h-3z" fill="#B5B1A9" stroke="#57504A" stroke-width="0.7"/>
<path d="M52 231h.1M188 231h.1" stroke="#57504A" stroke-width="3.4"/>
<rect x="20" y="64" width="200" height="150" rx="4" fill="currentColor"/>
<rect x="20" y="64" width="200" height="150" rx="4" fill="url(#road-case-shade)"/>
<path d="M28 72H212v3H31V206H28ZM31 119H212v3H31Z" fill="#000" opacity="0.22"/>
<path d="M20 64H220V214H20ZM28 72V105H212V72ZM28 119V206H212V119Z" fill="url(#road-case-chrome)" fill-rule="evenodd" stroke="#66605A" stroke-width="0.7"/>
<path d="M20 112H220" stroke="#3A3430" stroke-width="1.3"/>
<path d="M21 113.5H219" stroke="#fff" stroke-width="0.6" opacity="0.5"/>
<g fill="url(#road-case-chrome)" stroke="#57504A" stroke-width="0.7">
<path d="M20 64H46V73Q31 75 29 90H20Z"/>
<path d="M220 64H194V73Q209 75 211 90H220Z"/>
<path d="M20 214H46V205Q31 203 29 188H20Z"/>
<path d="M220 214H194V205Q209 203 211 188H220Z"/>
<rect x="44" y="92" width="36" height="40" rx="4"/>
<rect x="160" y="92" width="36" height="40" rx="4"/>
<rect x="94" y="124" width="52" height="32" rx="4"/>
</g>
<g fill="url(#road-case-ball)" stroke="#57504A" stroke-width="0.7">
<circle cx="25" cy="69" r="9"/>
<circle cx="25" cy="209" r="9"/>
<circle cx="215" cy="69" r="9"/>
<circle cx="215" cy="209" r="9"/>
</g>
<g fill="#66605A">
<rect x="50" y="98" width="24" height="28" rx="3"/>
<rect x="166" y="98" width="24" height="28" rx="3"/>
<rect x="100" y="129" width="40" height="22" rx="3"/>
</g>
<path d="M44 112H80M160 112H196" stroke="#3A3430" stroke-width="1"/>
<g fill="#DAD6CF" stroke="#4A433E" stroke-width="0.7">
<rect x="56" y="101" width="12" height="19" rx="2"/>
<rect x="172" y="101" width="12" height="19" rx="2"/>
<path d="M62 115c14-11 14 15 0 4-14 11-14-15 0-4zM178 115c14-11 14 15 0 4-14 11-14-15 0-4z"/>
</g>
<path d="M105 134V142Q105 146 109 146H131Q135 146 135 142V134" stroke="#DAD6CF" stroke-width="2.2"/>
<path d="M112 146H128" stroke="#1E1A18" stroke-width="5"/>
<path d="M104 133H136" stroke="#A39E96" stroke-width="2.8"/>
<g transform="translate(140 180) rotate(-5)">
<path d="M0 0H56l-2 4 2 4-2 4 1 4H0l2-4-2-4 1-4z" fill="#EFE5CD" stroke="#57504A" stroke-opacity="0.5" stroke-width="0.6"/>
<path d="M10 8h10q4-8 8 0t8 0h10" stroke="#3A3430" stroke-width="1.4"/>
</g>
<path d="M60 68h.1M60 210h.1M84 68h.1M84 210h.1M108 68h.1M108 210h.1M132 68h.1M132 210h.1M156 68h.1M156 210h.1M180 68h.1M180 210h.1M24 85h.1M24 100h.1M24 126h.1M24 150h.1M24 172h.1M24 193h.1M216 85h.1M216 100h.1M216 126h.1M216 150h.1M216 172h.1M216 193h.1M47 96h.1M47 128h.1M77 96h.1M77 128h.1M163 96h.1M163 128h.1M193 96h.1M193 128h.1M62 117h.1M178 117h.1M97 128h.1M97 140h.1M97 152h.1M143 128h.1M143 140h.1M143 152h.1M36 108h.1M36 116h.1M96 108h.1M96 116h.1M120 108h.1M120 116h.1M144 108h.1M144 116h.1M204 108h.1M204 116h.1" stroke="#66605A" stroke-width="2"/>
</g>
</svg>`;
