export const ampSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="amp-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="amp-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="amp-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="amp-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
<linearGradient id="amp-brass" x2="1" y2="1">
<stop offset="0" stop-color="#F0D79B"/>
<stop offset="1" stop-color="#B0853F"/>
</linearGradient>
<radialGradient id="amp-speaker">
<stop offset="0.2" stop-color="#1A120A" stop-opacity="0.18"/>
<stop offset="0.28" stop-color="#1A120A" stop-opacity="0.42"/>
<stop offset="0.8" stop-color="#1A120A" stop-opacity="0.22"/>
<stop offset="0.93" stop-color="#1A120A" stop-opacity="0.36"/>
<stop offset="1" stop-color="#1A120A" stop-opacity="0"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M34 240h22l-2 7H36zM184 240h22l-2 7H186z" fill="#57504A"/>
<path d="M86 64C99 63 102 54 120 54S141 63 154 64V67C139 66 137 60 120 60S101 66 86 67Z" fill="url(#amp-walnut)" stroke="#96683F" stroke-width="0.6"/>
<path d="M80 69v-3q0-3 3-3h7q3 0 3 3v3zM147 69v-3q0-3 3-3h7q3 0 3 3v3z" fill="#B5B1A9" stroke="#77726B" stroke-width="0.6"/>
<rect x="16" y="68" width="208" height="174" rx="11" fill="currentColor"/>
<rect x="16" y="68" width="208" height="174" rx="11" fill="url(#amp-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="17.6" y="69.6" width="204.8" height="170.8" rx="9.5" stroke="url(#amp-bevel)" stroke-width="2.4"/>
<rect x="31" y="83" width="178" height="22" rx="2.5" fill="url(#amp-brass)" stroke="#2A180A" stroke-opacity="0.6" stroke-width="1"/>
<path d="M41 94h.1M52 94h.1M186 94h.1" stroke="#7D6437" stroke-width="7.4"/>
<path d="M41 94h.1M52 94h.1M186 94h.1" stroke="#E9E6E0" stroke-width="6"/>
<path d="M41 94h.1M52 94h.1M186 94h.1" stroke="#1E1A18" stroke-width="3.2"/>
<path d="M186 94v-5" stroke="#F1EEE8" stroke-width="1.8"/>
<path d="M68.7 95.3h.1M84.7 95.3h.1M100.7 95.3h.1M116.7 95.3h.1M140.7 95.3h.1M156.7 95.3h.1M172.7 95.3h.1" stroke="#000" stroke-width="10.6" opacity="0.25"/>
<path d="M68 94h.1M84 94h.1M100 94h.1M116 94h.1M140 94h.1M156 94h.1M172 94h.1" stroke="#1E1A18" stroke-width="10.4"/>
<path d="M68 94h.1M84 94h.1M100 94h.1M116 94h.1M140 94h.1M156 94h.1M172 94h.1" stroke="#403935" stroke-width="6.6"/>
<path d="M66.9 93.1 64.6 91.1M84.5 92.7 85.5 89.8M101.2 93.3 103.9 91.8M115.6 92.6 114.8 89.7M140.8 92.9 142.6 90.3M154.6 93.8 151.6 93.2M172.2 92.6 172.8 89.6" stroke="#EFE5CD" stroke-width="0.9"/>
<path d="M128 87v14" stroke="#7D6437" stroke-width="0.6"/>
<circle cx="199" cy="94" r="3.8" fill="#C8402C" stroke="#F1EEE8" stroke-width="1.1"/>
<circle cx="198" cy="93" r="1.2" fill="#FFC59A"/>
<rect x="31" y="115" width="178" height="112" rx="6" fill="#A8916A" stroke="#000" stroke-opacity="0.35" stroke-width="4"/>
<circle cx="120" cy="171" r="53" fill="url(#amp-speaker)"/>
<path d="M33.6 116v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110m2.4 0v-110m2.4 0v110" stroke="#33261A" stroke-width="0.7" opacity="0.36"/>
<path d="M32 118.2h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176m0 2.4h-176m0 2.4h176" stroke="#F3E4BF" stroke-width="0.8" opacity="0.4"/>
<path d="M32 116H208V120H35V226H32Z" fill="#000" opacity="0.18"/>
<rect x="31" y="115" width="178" height="112" rx="6" fill="url(#amp-shade)" stroke="#EFE5CD" stroke-width="1.7"/>
<rect x="42" y="126" width="28" height="9" rx="1.5" fill="#1E1A18" stroke="#DDBE7C" stroke-width="0.8"/>
<path d="M47 130.5h4q2.5-4 5 0t5 0h4" stroke="#DDBE7C" stroke-width="0.8"/>
<g fill="url(#amp-chrome)" stroke="#77726B" stroke-width="0.5">
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(1 0 0 1 15.5 67.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(1 0 0 -1 15.5 242.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(-1 0 0 1 224.5 67.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(-1 0 0 -1 224.5 242.5)"/>
</g>
</g>
</svg>`;
