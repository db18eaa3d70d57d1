export const pedalSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="pedal-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="pedal-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="pedal-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="pedal-jack" x2="0" y2="1">
<stop offset="0" stop-color="#A39E96"/>
<stop offset="0.3" stop-color="#F1EEE8"/>
<stop offset="1" stop-color="#716C66"/>
</linearGradient>
<radialGradient id="pedal-glow">
<stop offset="0" stop-color="#F0A441" stop-opacity="0.8"/>
<stop offset="1" stop-color="#F0A441" stop-opacity="0"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g fill="url(#pedal-jack)" stroke="#77726B" stroke-width="0.7">
<rect x="38" y="141" width="164" height="18" rx="2"/>
<rect x="42" y="137" width="156" height="26" rx="1.5"/>
</g>
<path d="M42 144H198M42 156H198" stroke="#77726B" stroke-width="0.6"/>
<rect x="47" y="20" width="146" height="260" rx="13" fill="currentColor"/>
<rect x="47" y="20" width="146" height="260" rx="13" fill="url(#pedal-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="49" y="22" width="142" height="256" rx="11" stroke="url(#pedal-bevel)" stroke-width="3.2"/>
<path d="M72.5 79.9h.1M64.1 71.5h.1M61 60h.1M64.1 48.5h.1M72.5 40.1h.1M84 37h.1M95.5 40.1h.1M103.9 48.5h.1M107 60h.1M103.9 71.5h.1M95.5 79.9h.1M144.5 79.9h.1M136.1 71.5h.1M133 60h.1M136.1 48.5h.1M144.5 40.1h.1M156 37h.1M167.5 40.1h.1M175.9 48.5h.1M179 60h.1M175.9 71.5h.1M167.5 79.9h.1" stroke="#000" stroke-width="2.6" opacity="0.35"/>
<path d="M72.5 79.9h.1M64.1 71.5h.1M61 60h.1M64.1 48.5h.1M72.5 40.1h.1M84 37h.1M95.5 40.1h.1M103.9 48.5h.1M107 60h.1M103.9 71.5h.1M95.5 79.9h.1M144.5 79.9h.1M136.1 71.5h.1M133 60h.1M136.1 48.5h.1M144.5 40.1h.1M156 37h.1M167.5 40.1h.1M175.9 48.5h.1M179 60h.1M175.9 71.5h.1M167.5 79.9h.1" stroke="#EFE5CD" stroke-width="1.6"/>
<path d="M85.6 63.2h.1M157.6 63.2h.1M121.6 106.2h.1" stroke="#000" stroke-width="36" opacity="0.22"/>
<g fill="#1E1A18" stroke="#6A6058" stroke-width="0.7">
<circle cx="84" cy="60" r="17.5"/>
<circle cx="156" cy="60" r="17.5"/>
<circle cx="120" cy="103" r="17.5"/>
</g>
<path d="M84 60h.1M156 60h.1M120 103h.1" stroke="#3D3733" stroke-width="28"/>
<path d="M74.8 48.2h.1M85.8 45.1h.1M95.8 50.8h.1M98.9 61.8h.1M93.2 71.8h.1M82.2 74.9h.1M72.2 69.2h.1M69.1 58.2h.1M170.9 57.9h.1M168 69h.1M158.1 74.9h.1M147 72h.1M141.1 62.1h.1M144 51h.1M153.9 45.1h.1M165 48h.1M125.6 89.1h.1M133.8 97.1h.1M133.9 108.6h.1M125.9 116.8h.1M114.4 116.9h.1M106.2 108.9h.1M106.1 97.4h.1M114.1 89.2h.1" stroke="#1E1A18" stroke-width="4.2"/>
<g fill="url(#pedal-chrome)">
<circle cx="84" cy="60" r="9.5"/>
<circle cx="156" cy="60" r="9.5"/>
<circle cx="120" cy="103" r="9.5"/>
</g>
<path d="M74.3 54.4 70.1 52M165.7 54.4 169.9 52M120 91.8 120 87" stroke="#FAF5E8" stroke-width="1.7"/>
<g fill="url(#pedal-chrome)" stroke="#57504A" stroke-width="0.7">
<circle cx="73" cy="106" r="6"/>
<circle cx="167" cy="106" r="6"/>
</g>
<circle cx="73" cy="106" r="3.2" fill="#3A3430"/>
<path d="M71.5 106 70.6 97A2.4 2.4 0 0 1 75.4 97L74.5 106Z" fill="#E9E6E0" stroke="#77726B" stroke-width="0.6"/>
<circle cx="167" cy="106" r="13" fill="url(#pedal-glow)"/>
<circle cx="167" cy="106" r="3.7" fill="#F0A441" stroke="#9A5516" stroke-width="0.6"/>
<circle cx="166" cy="105" r="1.3" fill="#FFF3D6"/>
<rect x="47.4" y="138" width="145.2" height="54" fill="#1A120C" opacity="0.5"/>
<path d="M47.4 138H192.6M47.4 192H192.6" stroke="#EFE5CD" stroke-width="1" stroke-linecap="butt"/>
<g>
<path d="M58 165c12 0 17-4 32-4c22 0 38 8 60 8c15 0 20-4 32-4" stroke="#E3A24F" stroke-width="1.3"/>
<path d="M58 165c12 0 17-9 32-9c22 0 38 18 60 18c15 0 20-9 32-9" stroke="#EDBD72" stroke-width="1.3"/>
<path d="M58 165c12 0 17-14 32-14c22 0 38 28 60 28c15 0 20-14 32-14" stroke="#F3D9A6" stroke-width="1.3"/>
<path d="M58 165c12 0 17-19 32-19c22 0 38 38 60 38c15 0 20-19 32-19" stroke="#FAF1DA" stroke-width="1.3"/>
</g>
<circle cx="121" cy="234" r="23" fill="#000" opacity="0.18"/>
<circle cx="120" cy="232" r="22.5" fill="#F3ECDA" stroke="#57504A" stroke-opacity="0.5" stroke-width="0.6"/>
<path d="M100.5 232 110.2 215H129.8L139.5 232 129.8 249H110.2Z" fill="url(#pedal-chrome)" stroke="#57504A" stroke-width="0.7"/>
<circle cx="120" cy="232" r="14.5" fill="#7F7A73" stroke="#E9E6E0" stroke-width="0.7"/>
<circle cx="121" cy="234" r="11.5" fill="#000" opacity="0.3"/>
<circle cx="120" cy="232" r="11.5" fill="url(#pedal-chrome)" stroke="#57504A" stroke-width="0.6"/>
<circle cx="120" cy="232" r="9.4" stroke="#fff" stroke-width="0.6" opacity="0.5"/>
</g>
</svg>`;
