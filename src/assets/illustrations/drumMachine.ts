export const drumMachineSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="drum-machine-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="drum-machine-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<radialGradient id="drum-machine-meter" cy="0.8" r="0.8">
<stop offset="0" stop-color="#FFF0C8"/>
<stop offset="1" stop-color="#E5B362"/>
</radialGradient>
<linearGradient id="drum-machine-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<rect x="16" y="66" width="208" height="168" rx="8" fill="currentColor"/>
<rect x="16" y="66" width="208" height="168" rx="8" fill="url(#drum-machine-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="17.6" y="67.6" width="204.8" height="164.8" rx="6.5" stroke="url(#drum-machine-bevel)" stroke-width="2.4"/>
<rect x="28" y="78" width="78" height="36" rx="3" fill="#1E1A18" stroke="#6A6058" stroke-width="0.8"/>
<rect x="32" y="82" width="70" height="28" rx="1.5" fill="url(#drum-machine-meter)"/>
<path d="M36 86h6v5h-6zM44 86h6v5h-6zM52 86h6v5h-6zM60 86h6v5h-6zM68 86h6v5h-6zM76 86h6v5h-6zM84 86h6v5h-6zM92 86h6v5h-6zM52 93.5h6v5h-6zM84 93.5h6v5h-6zM36 101h6v5h-6zM68 101h6v5h-6zM76 101h6v5h-6z" fill="#3A2418" opacity="0.85"/>
<path d="M126.7 88.4h.1M152.2 88.4h.1M177.7 88.4h.1M203.2 88.4h.1" stroke="#000" stroke-width="14" opacity="0.25"/>
<path d="M126 87h.1M151.5 87h.1M177 87h.1M202.5 87h.1" stroke="#6A6058" stroke-width="14"/>
<path d="M126 87h.1M151.5 87h.1M177 87h.1M202.5 87h.1" stroke="#1E1A18" stroke-width="13"/>
<path d="M126 87h.1M151.5 87h.1M177 87h.1M202.5 87h.1" stroke="#C9C5BD" stroke-width="7.3"/>
<path d="M123 84.5 121.3 83.1M152.8 83.3 153.6 81.3M180.5 85.4 182.5 84.4M201.5 83.2 200.9 81.1" stroke="#fff" stroke-width="1.1"/>
<rect x="112" y="102" width="104.5" height="94" rx="4" fill="#1E1A18" stroke="#6A6058" stroke-width="0.8"/>
<path d="M118 109h16v13h-16zM143.5 109h16v13h-16zM169 109h16v13h-16zM194.5 109h16v13h-16zM118 132h16v13h-16zM143.5 132h16v13h-16zM169 132h16v13h-16zM194.5 132h16v13h-16zM118 155h16v13h-16zM143.5 155h16v13h-16zM169 155h16v13h-16zM194.5 155h16v13h-16zM118 178h16v13h-16zM143.5 178h16v13h-16zM169 178h16v13h-16zM194.5 178h16v13h-16z" fill="#8F8676" stroke="#8F8676" stroke-width="4"/>
<path d="M118 107.5h16v12.5h-16zM143.5 107.5h16v12.5h-16zM169 107.5h16v12.5h-16zM194.5 107.5h16v12.5h-16zM118 130.5h16v12.5h-16zM169 130.5h16v12.5h-16zM194.5 130.5h16v12.5h-16zM118 153.5h16v12.5h-16zM143.5 153.5h16v12.5h-16zM169 153.5h16v12.5h-16zM194.5 153.5h16v12.5h-16zM143.5 176.5h16v12.5h-16zM194.5 176.5h16v12.5h-16z" fill="#D9CEB8" stroke="#D9CEB8" stroke-width="4"/>
<path d="M143.5 130.5h16v12.5h-16zM118 176.5h16v12.5h-16zM169 176.5h16v12.5h-16z" fill="#F0A441" stroke="#F0A441" stroke-width="4"/>
<path d="M36.2 160.8h.1M31 152.5h.1M30.3 142.7h.1M34 133.7h.1M41.5 127.3h.1M51 125h.1M60.5 127.3h.1M68 133.7h.1M71.7 142.7h.1M71 152.5h.1M65.8 160.8h.1" stroke="#EFE5CD" stroke-width="1.4"/>
<circle cx="52" cy="148" r="16" fill="#000" opacity="0.25"/>
<circle cx="51" cy="146" r="15.5" fill="#1E1A18" stroke="#6A6058" stroke-width="0.6"/>
<circle cx="51" cy="146" r="9.5" fill="url(#drum-machine-chrome)"/>
<path d="M58 138l2.4-2.8" stroke="#fff" stroke-width="1.5"/>
<path d="M85 127v38M99 127v38" stroke="#8F8375" stroke-width="3.6" opacity="0.5"/>
<path d="M85 127v38M99 127v38" stroke="#14110F" stroke-width="2.4"/>
<path d="M81 135h8v5h-8zM95 150h8v5h-8z" fill="#EFE5CD" stroke="#57504A" stroke-width="0.6"/>
<path d="M29 178h22v17h-22zM56 178h22v17h-22zM83 178h22v17h-22z" fill="#1E1A18" stroke="#6A6058" stroke-width="0.8"/>
<circle cx="40" cy="186.5" r="4" fill="#C8402C"/>
<path d="M63 182l9 4.5-9 4.5zM90.5 183h7v7h-7z" fill="#EFE5CD"/>
<rect x="26" y="203" width="190.5" height="23" rx="3" fill="#1E1A18" stroke="#6A6058" stroke-width="0.6"/>
<path d="M29.5 206.5h9.4v16h-9.4zM41.1 206.5h9.4v16h-9.4zM52.7 206.5h9.4v16h-9.4zM64.3 206.5h9.4v16h-9.4z" fill="#C8402C"/>
<path d="M75.9 206.5h9.4v16h-9.4zM87.5 206.5h9.4v16h-9.4zM99.1 206.5h9.4v16h-9.4zM110.7 206.5h9.4v16h-9.4z" fill="#E07B2A"/>
<path d="M122.3 206.5h9.4v16h-9.4zM133.9 206.5h9.4v16h-9.4zM145.5 206.5h9.4v16h-9.4zM157.1 206.5h9.4v16h-9.4z" fill="#E3C14B"/>
<path d="M168.7 206.5h9.4v16h-9.4zM180.3 206.5h9.4v16h-9.4zM191.9 206.5h9.4v16h-9.4zM203.5 206.5h9.4v16h-9.4z" fill="#EFE5CD"/>
<path d="M34.2 210.5h.1M45.8 210.5h.1M57.4 210.5h.1M69 210.5h.1M80.6 210.5h.1M92.2 210.5h.1M103.8 210.5h.1M115.4 210.5h.1M127 210.5h.1M138.6 210.5h.1M150.2 210.5h.1M161.8 210.5h.1M173.4 210.5h.1M185 210.5h.1M196.6 210.5h.1M208.2 210.5h.1" stroke="#3A2418" stroke-width="2.4"/>
</g>
</svg>`;
