export const saxophoneSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="saxophone-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="saxophone-brass" x2="1" y2="1">
<stop offset="0" stop-color="#F0D79B"/>
<stop offset="1" stop-color="#B0853F"/>
</linearGradient>
<radialGradient id="saxophone-throat" cy="0.7" r="0.6">
<stop offset="0" stop-color="#140A04" stop-opacity="0.85"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.12"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(104.8 150.3) rotate(18) scale(1.044)">
<path d="M-7-90V-100C-7-114-14-119-26-116L-50-110-52-116-28-124C-6-130 7-120 7-100V-90Z" fill="currentColor"/>
<path d="M-7-90V-100C-7-114-14-119-26-116L-50-110-52-116-28-124C-6-130 7-120 7-100V-90Z" fill="url(#saxophone-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-49-113.5-56-111.5" stroke="#C9A26A" stroke-width="7" stroke-linecap="butt"/>
<path d="M-56-116.5Q-72-114-83-104.5L-82-102.5-54-107Z" fill="#3A3430" stroke="#8F8375" stroke-width="0.7"/>
<path d="M-60-110.5-66-108.8" stroke="#DDBE7C" stroke-width="10" stroke-linecap="butt"/>
<path d="M-25-124-26-127C-4-133 10-120 9-92" stroke="#C9A55E" stroke-width="1.6"/>
<path d="M14 48 42 52" stroke="#B0853F" stroke-width="3"/>
<path d="M-8-92H8L17 78C18 96 38 96 39 78L40 44C40 28 36 18 30 6L88 38C74 40 69 50 69 64V82C69 138-15 138-15 82Z" fill="currentColor"/>
<path d="M-8-92H8L17 78C18 96 38 96 39 78L40 44C40 28 36 18 30 6L88 38C74 40 69 50 69 64V82C69 138-15 138-15 82Z" fill="url(#saxophone-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-4-84-10 80C-10 98-2 110 10 116M45 78 46 46Q46 32 43 24" stroke="#fff" stroke-width="2.6" opacity="0.35"/>
<path d="M4-90H8L17 78Q18 90 26 92 12 94 10 78ZM80 36C70 42 69 52 69 64V82C69 110 48 124 27 124 50 118 61 104 61 80 61 56 60 42 70 34Z" fill="#140A04" opacity="0.2"/>
<g transform="translate(59 21) rotate(29)">
<ellipse rx="35" ry="12" fill="currentColor"/>
<ellipse rx="35" ry="12" fill="url(#saxophone-throat)" stroke="#D9BD82" stroke-width="2"/>
</g>
<path d="M-8-91H8M-15 79 17 77M39 77 69 80" stroke="#C9A55E" stroke-width="3.6"/>
<path d="M8-72H12L15-6M15 2 19 62H15M-9-50H-12L-15 4H-11" stroke="#B0853F" stroke-width="1.8"/>
<path d="M3-62l11-3M3-46l11-3M4-30l11-3M4-13l11-3M5 14l11-3M5 33l11-3M6 53l11-3" stroke="#C9A55E" stroke-width="2"/>
<path d="M-9-66q-9 2-9 12M-11 24q-8 0-8 8M-12 38q-8 0-8 8" stroke="#C9A55E" stroke-width="3.4"/>
<g fill="url(#saxophone-brass)" stroke="#6B4E22" stroke-width="0.7">
<circle cx="3" cy="-62" r="5"/>
<circle cx="3" cy="-46" r="5.5"/>
<circle cx="4" cy="-30" r="6.1"/>
<circle cx="4" cy="-13" r="6.7"/>
<circle cx="5" cy="14" r="7.2"/>
<circle cx="5" cy="33" r="7.8"/>
<circle cx="6" cy="53" r="8.3"/>
<circle cx="2" cy="-77" r="3.6"/>
<circle cx="55" cy="51" r="8"/>
<circle cx="54" cy="68" r="7.5"/>
<circle cx="12" cy="103" r="8"/>
<rect x="13" y="-8" width="10" height="13" rx="3"/>
</g>
<path d="M1-46h.1M2-30h.1M2-13h.1M3 14h.1M3 33h.1M4 53h.1" stroke="#8A6A34" stroke-width="6.6"/>
<path d="M1-46h.1M2-30h.1M2-13h.1M3 14h.1M3 33h.1M4 53h.1" stroke="#FAF5E8" stroke-width="5.4"/>
<path d="M56 40 54 78M2 96 22 111" stroke="#8A6A34" stroke-width="1.4"/>
</g>
</g>
</svg>`;
