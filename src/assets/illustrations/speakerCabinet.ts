export const speakerCabinetSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="speaker-cabinet-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="speaker-cabinet-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<radialGradient id="speaker-cabinet-speaker">
<stop offset="0.2" stop-color="#1A120A" stop-opacity="0.18"/>
<stop offset="0.28" stop-color="#1A120A" stop-opacity="0.42"/>
<stop offset="0.8" stop-color="#1A120A" stop-opacity="0.22"/>
<stop offset="0.93" stop-color="#1A120A" stop-opacity="0.36"/>
<stop offset="1" stop-color="#1A120A" stop-opacity="0"/>
</radialGradient>
<linearGradient id="speaker-cabinet-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M36 250h24l-2 8H38zM180 250h24l-2 8H182z" fill="#57504A"/>
<rect x="16" y="42" width="208" height="208" rx="11" fill="currentColor"/>
<rect x="16" y="42" width="208" height="208" rx="11" fill="url(#speaker-cabinet-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="17.6" y="43.6" width="204.8" height="204.8" rx="9.5" stroke="url(#speaker-cabinet-bevel)" stroke-width="2.4"/>
<rect x="29" y="55" width="182" height="182" rx="6" fill="#A8916A" stroke="#000" stroke-opacity="0.35" stroke-width="4"/>
<path d="M77 103h.1M77 189h.1M163 103h.1M163 189h.1" stroke="#1A120A" stroke-width="78" opacity="0.2"/>
<g fill="url(#speaker-cabinet-speaker)">
<circle cx="77" cy="103" r="41"/>
<circle cx="77" cy="189" r="41"/>
<circle cx="163" cy="103" r="41"/>
<circle cx="163" cy="189" r="41"/>
</g>
<path d="M77 103h.1M77 189h.1M163 103h.1M163 189h.1" stroke="#1A120A" stroke-width="27" opacity="0.3"/>
<path d="M77 103h.1M77 189h.1M163 103h.1M163 189h.1" stroke="#A8916A" stroke-width="21" opacity="0.6"/>
<path d="M31.6 56v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180m2.4 0v-180m2.4 0v180" stroke="#33261A" stroke-width="0.7" opacity="0.36"/>
<path d="M30 58h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180m0 2.4h180m0 2.4h-180" stroke="#F3E4BF" stroke-width="0.8" opacity="0.4"/>
<path d="M30 56h180v4H33V236h-3Z" fill="#000" opacity="0.18"/>
<rect x="29" y="55" width="182" height="182" rx="6" fill="url(#speaker-cabinet-shade)" stroke="#EFE5CD" stroke-width="1.7"/>
<g fill="url(#speaker-cabinet-chrome)" stroke="#77726B" stroke-width="0.5">
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(1 0 0 1 15.5 41.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(1 0 0 -1 15.5 250.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(-1 0 0 1 224.5 41.5)"/>
<path d="M0 17V11Q0 0 11 0H17Q17 5 11 5.5 6 6 5.5 11 5 17 0 17Z" transform="matrix(-1 0 0 -1 224.5 250.5)"/>
</g>
</g>
</svg>`;
