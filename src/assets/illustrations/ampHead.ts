export const ampHeadSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="amp-head-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
<linearGradient id="amp-head-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="amp-head-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<radialGradient id="amp-head-glow">
<stop offset="0" stop-color="#F0A441" stop-opacity="0.8"/>
<stop offset="1" stop-color="#F0A441" stop-opacity="0"/>
</radialGradient>
<linearGradient id="amp-head-lid" x2="0" y2="1">
<stop offset="0" stop-color="#47423E"/>
<stop offset="1" stop-color="#7F7A73"/>
</linearGradient>
<linearGradient id="amp-head-brass" x2="1" y2="1">
<stop offset="0" stop-color="#F0D79B"/>
<stop offset="1" stop-color="#B0853F"/>
</linearGradient>
<linearGradient id="amp-head-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M34 206h22l-2 7H36zM184 206h22l-2 7H186z" fill="#57504A"/>
<g transform="translate(0 32)">
<path d="M86 64C99 63 102 54 120 54S141 63 154 64V67C139 66 137 60 120 60S101 66 86 67Z" fill="url(#amp-head-walnut)" stroke="#96683F" stroke-width="0.6"/>
<path d="M80 69v-3q0-3 3-3h7q3 0 3 3v3zM147 69v-3q0-3 3-3h7q3 0 3 3v3z" fill="#B5B1A9" stroke="#77726B" stroke-width="0.6"/>
</g>
<rect x="16" y="100" width="208" height="108" rx="11" fill="currentColor"/>
<rect x="16" y="100" width="208" height="108" rx="11" fill="url(#amp-head-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="17.6" y="101.6" width="204.8" height="104.8" rx="9.5" stroke="url(#amp-head-bevel)" stroke-width="2.4"/>
<rect x="31" y="114" width="178" height="48" rx="5" fill="#17100C" stroke="#000" stroke-opacity="0.35" stroke-width="4"/>
<ellipse cx="120" cy="141" rx="66" ry="21" fill="url(#amp-head-glow)"/>
<path d="M39 161v-28h30v28zM171 161v-28h30v28z" fill="url(#amp-head-lid)"/>
<path d="M80 156v-24q0-8 7-8t7 8v24zM102 156v-24q0-8 7-8t7 8v24zM124 156v-24q0-8 7-8t7 8v24zM146 156v-24q0-8 7-8t7 8v24z" fill="#F0A441" stroke="#EFE5CD" stroke-width="0.9" opacity="0.45"/>
<path d="M87 135v15M109 135v15M131 135v15M153 135v15" stroke="#F0A441" stroke-width="5.5"/>
<path d="M87 136v13M109 136v13M131 136v13M153 136v13" stroke="#FFF0C8" stroke-width="1.8"/>
<path d="M79 155h16v6h-16zM101 155h16v6h-16zM123 155h16v6h-16zM145 155h16v6h-16z" fill="#403935"/>
<path d="M32 120h176m0 6h-176m0 6h176m0 6h-176m0 6h176m0 6h-176m0 6h176" stroke="#25201E" stroke-width="1.2" opacity="0.8"/>
<rect x="31" y="114" width="178" height="48" rx="5" fill="url(#amp-head-shade)" stroke="#EFE5CD" stroke-width="1.7"/>
<rect x="31" y="170" width="178" height="26" rx="2.5" fill="url(#amp-head-brass)" stroke="#2A180A" stroke-opacity="0.6" stroke-width="1"/>
<path d="M53 183h.1M64 183h.1M189 183h.1M200 183h.1" stroke="#7D6437" stroke-width="7.4"/>
<path d="M53 183h.1M64 183h.1M189 183h.1M200 183h.1" stroke="#E9E6E0" stroke-width="6"/>
<path d="M53 183h.1M64 183h.1M189 183h.1M200 183h.1" stroke="#1E1A18" stroke-width="3.2"/>
<path d="M53 183v-5M64 183v-5" stroke="#F1EEE8" stroke-width="1.8"/>
<path d="M81.7 184.3h.1M99.7 184.3h.1M117.7 184.3h.1M135.7 184.3h.1M153.7 184.3h.1M171.7 184.3h.1" stroke="#000" stroke-width="12.2" opacity="0.25"/>
<path d="M81 183h.1M99 183h.1M117 183h.1M135 183h.1M153 183h.1M171 183h.1" stroke="#1E1A18" stroke-width="12"/>
<path d="M81 183h.1M99 183h.1M117 183h.1M135 183h.1M153 183h.1M171 183h.1" stroke="#403935" stroke-width="7.6"/>
<path d="M79.9 182 77 179.7M99.5 181.6 100.8 178.1M118.4 182.4 121.7 180.8M134.6 181.6 133.7 178M154 181.9 156.3 179M169.5 182.7 165.9 182.1" stroke="#EFE5CD" stroke-width="0.9"/>
<circle cx="41" cy="183" r="3.8" fill="#C8402C" stroke="#F1EEE8" stroke-width="1.1"/>
<circle cx="40" cy="182" r="1.2" fill="#FFC59A"/>
<g fill="url(#amp-head-chrome)" stroke="#77726B" stroke-width="0.5">
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(1 0 0 1 15.5 99.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(1 0 0 -1 15.5 208.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(-1 0 0 1 224.5 99.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(-1 0 0 -1 224.5 208.5)"/>
</g>
</g>
</svg>`;
