export const rackUnitSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="rack-unit-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="rack-unit-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="rack-unit-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="rack-unit-lid" x2="0" y2="1">
<stop offset="0" stop-color="#47423E"/>
<stop offset="1" stop-color="#7F7A73"/>
</linearGradient>
<radialGradient id="rack-unit-meter" cy="0.8" r="0.8">
<stop offset="0" stop-color="#FFF0C8"/>
<stop offset="1" stop-color="#E5B362"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M50 86H190L212 134H28Z" fill="url(#rack-unit-lid)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M69.6 96 66.6 106M64.8 112 60.6 124M78 96 75.5 106M74 112 70.5 124M86.4 96 84.4 106M83.2 112 80.4 124M94.8 96 93.3 106M92.4 112 90.3 124M103.2 96 102.2 106M101.6 112 100.2 124M111.6 96 111.1 106M110.8 112 110.1 124M120 96 120 106M120 112 120 124M128.4 96 128.9 106M129.2 112 129.9 124M136.8 96 137.8 106M138.4 112 139.8 124M145.2 96 146.7 106M147.6 112 149.7 124M153.6 96 155.6 106M156.8 112 159.6 124M162 96 164.5 106M166 112 169.5 124M170.4 96 173.4 106M175.2 112 179.4 124" stroke="#1A1614" stroke-width="2.4"/>
<rect x="28" y="131" width="184" height="3" fill="#000" opacity="0.3"/>
<rect x="16" y="134" width="208" height="78" rx="3" fill="currentColor"/>
<rect x="16" y="134" width="208" height="78" rx="3" fill="url(#rack-unit-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="17.3" y="135.3" width="205.4" height="75.4" rx="2" stroke="url(#rack-unit-bevel)" stroke-width="1.8"/>
<path d="M31 135v76M209 135v76" stroke="#000" stroke-width="0.8" opacity="0.3"/>
<path d="M22 146h3M22 200h3M215 146h3M215 200h3" stroke="#C9C5BD" stroke-width="6.4"/>
<path d="M22 146h3M22 200h3M215 146h3M215 200h3" stroke="#14110F" stroke-width="4.4"/>
<rect x="86" y="144" width="68" height="42" rx="3" fill="#1E1A18" stroke="#6A6058" stroke-width="0.8"/>
<rect x="90" y="148" width="60" height="32" rx="1.5" fill="url(#rack-unit-meter)"/>
<path d="M96.4 168.5A34 34 0 0 1 131.6 161.1" stroke="#3A2418" stroke-width="0.8"/>
<path d="M96.4 168.5 93.6 165.7M101 164.8 98.8 161.5M106.2 161.9 104.5 158.3M111.8 160 110.8 156.1M117.6 159.1 117.3 155.1M123.6 159.2 124 155.2M129.4 160.3 130.5 156.5" stroke="#3A2418" stroke-width="0.8"/>
<path d="M133.1 160.5A35 35 0 0 1 144.3 167.8" stroke="#B3372F" stroke-width="3" stroke-linecap="butt"/>
<path d="M122 180 128 154" stroke="#1E1A18" stroke-width="1"/>
<path d="M109 181Q120 170 131 181Z" fill="#1E1A18"/>
<path d="M43.6 179.4h.1M38.9 171.9h.1M38.2 163h.1M41.6 154.8h.1M48.4 149.1h.1M57 147h.1M65.6 149.1h.1M72.4 154.8h.1M75.8 163h.1M75.1 171.9h.1M70.4 179.4h.1M169.6 179.4h.1M164.9 171.9h.1M164.2 163h.1M167.6 154.8h.1M174.4 149.1h.1M183 147h.1M191.6 149.1h.1M198.4 154.8h.1M201.8 163h.1M201.1 171.9h.1M196.4 179.4h.1" stroke="#000" stroke-width="2.4" opacity="0.35"/>
<path d="M43.6 179.4h.1M38.9 171.9h.1M38.2 163h.1M41.6 154.8h.1M48.4 149.1h.1M57 147h.1M65.6 149.1h.1M72.4 154.8h.1M75.8 163h.1M75.1 171.9h.1M70.4 179.4h.1M169.6 179.4h.1M164.9 171.9h.1M164.2 163h.1M167.6 154.8h.1M174.4 149.1h.1M183 147h.1M191.6 149.1h.1M198.4 154.8h.1M201.8 163h.1M201.1 171.9h.1M196.4 179.4h.1" stroke="#EFE5CD" stroke-width="1.4"/>
<path d="M58 168.4h.1M184 168.4h.1" stroke="#000" stroke-width="29" opacity="0.25"/>
<path d="M57 166h.1M183 166h.1" stroke="#6A6058" stroke-width="29"/>
<path d="M57 166h.1M183 166h.1" stroke="#1E1A18" stroke-width="27.6"/>
<g fill="url(#rack-unit-chrome)" stroke="#57504A" stroke-width="0.6">
<circle cx="57" cy="166" r="8.5"/>
<circle cx="183" cy="166" r="8.5"/>
<circle cx="57" cy="198" r="4"/>
<circle cx="176" cy="198" r="4"/>
</g>
<path d="M50.6 158.3 48.6 156M191.2 160.3 193.6 158.5" stroke="#fff" stroke-width="1.6"/>
<path d="M57 198v-6M176 198v-6" stroke="#57504A" stroke-width="3.2"/>
<path d="M57 198v-6M176 198v-6" stroke="#F1EEE8" stroke-width="2"/>
<rect x="92" y="193" width="56" height="10" rx="2" fill="#1E1A18" stroke="#6A6058" stroke-width="0.6"/>
<path d="M94.5 195h11v6h-11zM121 195h11v6h-11zM134.3 195h11v6h-11z" fill="#D9CEB8"/>
<rect x="107.7" y="195" width="11" height="6" fill="#F0A441"/>
<circle cx="191" cy="198" r="3" fill="#C8402C" stroke="#C9C5BD" stroke-width="1"/>
</g>
</svg>`;
