export const cymbalSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="cymbal-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<linearGradient id="cymbal-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="cymbal-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="cymbal-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M118 252 90 246M122 252 150 246" stroke="#57504A" stroke-width="3.4"/>
<path d="M118 252 90 246M122 252 150 246" stroke="#DAD6CF" stroke-width="2.2"/>
<path d="M118 208 66 278M122 208 174 278" stroke="#57504A" stroke-width="5.6"/>
<path d="M118 208 66 278M122 208 174 278" stroke="#DAD6CF" stroke-width="4.4"/>
<path d="M118 208 66 278M122 208 174 278" stroke="#77726B" stroke-width="0.8"/>
<path d="M69 274 65 279M171 274 175 279" stroke="#8F8375" stroke-width="10"/>
<path d="M69 274 65 279M171 274 175 279" stroke="#25201E" stroke-width="8.6"/>
<path d="M126 164h9m0-5v10M114 206h-11m0-5v10" stroke="#57504A" stroke-width="4"/>
<path d="M126 164h9m0-5v10M114 206h-11m0-5v10" stroke="#DAD6CF" stroke-width="2.8"/>
<g fill="url(#cymbal-steel)" stroke="#57504A" stroke-width="0.6">
<rect x="117" y="90" width="6" height="74"/>
<rect x="115.5" y="166" width="9" height="92" rx="1"/>
<rect x="113" y="157" width="14" height="14" rx="2.5"/>
<rect x="112" y="200" width="16" height="13" rx="2.5"/>
<rect x="113" y="247" width="14" height="9" rx="2"/>
</g>
<path d="M120 208V276" stroke="#57504A" stroke-width="5.6"/>
<path d="M120 208V276" stroke="#DAD6CF" stroke-width="4.4"/>
<path d="M120 208V274" stroke="#77726B" stroke-width="0.8"/>
<rect x="115.4" y="270" width="9.2" height="15" rx="4.6" fill="#25201E" stroke="#8F8375" stroke-width="0.7"/>
<g transform="translate(120 78) rotate(-15)">
<ellipse cx="0" cy="1.8" rx="105" ry="44" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<ellipse cx="0" cy="1.8" rx="105" ry="44" fill="#140A04" opacity="0.35"/>
<ellipse cx="0" cy="0" rx="105" ry="44" fill="currentColor"/>
<ellipse cx="0" cy="0" rx="105" ry="44" fill="url(#cymbal-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M0-5L-32.4 41.8A105 44 0 0 1 -87 24.6ZM0-5L32.4-41.8A105 44 0 0 1 87-24.6Z" fill="#fff" opacity="0.16"/>
<path d="M0-5L-50.9 38.5A105 44 0 0 1 -72.9 31.7ZM0-5L50.9-38.5A105 44 0 0 1 72.9-31.7Z" fill="#fff" opacity="0.22"/>
<path d="M0-5L90.9 22A105 44 0 0 1 32.4 41.8ZM0-5L-87-24.6A105 44 0 0 1 -35.9-41.3Z" fill="#140A04" opacity="0.14"/>
<path d="M-34-3.4a34 14.3 0 0 0 68 0a34 14.3 0 0 0 -68 0M-40-3.1a40 16.8 0 0 0 80 0a40 16.8 0 0 0 -80 0M-46-2.8a46 19.3 0 0 0 92 0a46 19.3 0 0 0 -92 0M-52-2.5a52 21.8 0 0 0 104 0a52 21.8 0 0 0 -104 0M-58-2.2a58 24.4 0 0 0 116 0a58 24.4 0 0 0 -116 0M-64-2a64 26.9 0 0 0 128 0a64 26.9 0 0 0 -128 0M-70-1.7a70 29.4 0 0 0 140 0a70 29.4 0 0 0 -140 0M-76-1.4a76 31.9 0 0 0 152 0a76 31.9 0 0 0 -152 0M-82-1.1a82 34.4 0 0 0 164 0a82 34.4 0 0 0 -164 0M-88-0.8a88 37 0 0 0 176 0a88 37 0 0 0 -176 0M-94-0.5a94 39.5 0 0 0 188 0a94 39.5 0 0 0 -188 0M-100-0.2a100 42 0 0 0 200 0a100 42 0 0 0 -200 0" stroke="#2A180A" stroke-width="0.6" opacity="0.26"/>
<path d="M-37-3.2a37 15.5 0 0 0 74 0a37 15.5 0 0 0 -74 0M-49-2.7a49 20.6 0 0 0 98 0a49 20.6 0 0 0 -98 0M-61-2.1a61 25.6 0 0 0 122 0a61 25.6 0 0 0 -122 0M-73-1.5a73 30.7 0 0 0 146 0a73 30.7 0 0 0 -146 0M-85-1a85 35.7 0 0 0 170 0a85 35.7 0 0 0 -170 0M-97-0.4a97 40.7 0 0 0 194 0a97 40.7 0 0 0 -194 0" stroke="#fff" stroke-width="0.6" opacity="0.22"/>
<ellipse cx="2" cy="-1.5" rx="26" ry="11" fill="#140A04" opacity="0.22"/>
<path d="M-24-5C-20-24 20-24 24-5 22 8-22 8-24-5Z" fill="currentColor"/>
<path d="M-24-5C-20-24 20-24 24-5 22 8-22 8-24-5Z" fill="url(#cymbal-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.6"/>
<path d="M-7-19v5a7 3 0 0 0 14 0v-5z" fill="#25201E"/>
<ellipse cx="0" cy="-19" rx="7" ry="3" fill="#57504A"/>
<path d="M0-20V-33" stroke="#A39E96" stroke-width="2.4"/>
<path d="M-3-20-10-27Q-11-33-5-31L-2-26H2L5-31Q11-33 10-27L3-20Z" fill="url(#cymbal-chrome)" stroke="#57504A" stroke-width="0.6"/>
</g>
</g>
</svg>`;
