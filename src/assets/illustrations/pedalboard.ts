export const pedalboardSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="pedalboard-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="pedalboard-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="pedalboard-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<rect x="16" y="66" width="208" height="168" rx="8" fill="currentColor"/>
<rect x="16" y="66" width="208" height="168" rx="8" fill="url(#pedalboard-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="17.6" y="67.6" width="204.8" height="164.8" rx="6.5" stroke="url(#pedalboard-bevel)" stroke-width="2.4"/>
<path d="M29 105H211M29 150H211M29 195H211" stroke="#8F8375" stroke-width="10.6" opacity="0.5"/>
<path d="M29 105H211M29 150H211M29 195H211" stroke="#14110F" stroke-width="9"/>
<path d="M27 112C17 116 18 150 40 150H146C166 150 166 170 161 190M66 112h10M112 112h10M66 190h10M112 190h10M158 112h12" stroke="#1E1A18" stroke-width="3.8"/>
<path d="M27 112C17 116 18 150 40 150H146C166 150 166 170 161 190M66 112h10M112 112h10M66 190h10M112 190h10M158 112h12" stroke="#C9A26A" stroke-width="2.2"/>
<path d="M26.5 112h43M72.5 112h43M118.5 112h43M26.5 190h43M72.5 190h43M118.5 190h43" stroke="#C9C5BD" stroke-width="5.6" stroke-linecap="butt"/>
<path d="M32.5 82h34v60h-34zM78.5 82h34v60h-34zM124.5 82h34v60h-34zM32.5 164h34v60h-34zM78.5 164h34v60h-34zM124.5 164h34v60h-34zM171 88h41l-2 132h-37z" fill="#000" stroke="#000" stroke-width="3" opacity="0.25"/>
<rect x="30" y="78" width="36" height="62" rx="4" fill="#3A9259"/>
<rect x="76" y="78" width="36" height="62" rx="4" fill="#E3C14B"/>
<rect x="122" y="78" width="36" height="62" rx="4" fill="#35608F"/>
<rect x="30" y="160" width="36" height="62" rx="4" fill="#B5342E"/>
<rect x="76" y="160" width="36" height="62" rx="4" fill="#8DB9D3"/>
<rect x="122" y="160" width="36" height="62" rx="4" fill="#E07B2A"/>
<g fill="url(#pedalboard-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.7">
<rect x="30" y="78" width="36" height="62" rx="4"/>
<rect x="76" y="78" width="36" height="62" rx="4"/>
<rect x="122" y="78" width="36" height="62" rx="4"/>
<rect x="30" y="160" width="36" height="62" rx="4"/>
<rect x="76" y="160" width="36" height="62" rx="4"/>
<rect x="122" y="160" width="36" height="62" rx="4"/>
</g>
<path d="M30 108h36v8h-36zM76 108h36v8h-36zM122 108h36v8h-36zM30 190h36v8h-36zM76 190h36v8h-36zM122 190h36v8h-36z" fill="#000" opacity="0.3"/>
<path d="M39.5 89h.1M56.5 89h.1M85.5 89h.1M102.5 89h.1M131.5 89h.1M148.5 89h.1M39.5 171h.1M56.5 171h.1M85.5 171h.1M102.5 171h.1M131.5 171h.1M148.5 171h.1M48 100h.1M140 100h.1M94 182h.1" stroke="#1E1A18" stroke-width="10.4"/>
<path d="M39.5 89h.1M56.5 89h.1M85.5 89h.1M102.5 89h.1M131.5 89h.1M148.5 89h.1M39.5 171h.1M56.5 171h.1M85.5 171h.1M102.5 171h.1M131.5 171h.1M148.5 171h.1M48 100h.1M140 100h.1M94 182h.1" stroke="#C9C5BD" stroke-width="5.2"/>
<path d="M37.2 87.1 35.8 85.9M57.5 86.2 58.1 84.5M88.2 87.7 89.9 87M101.7 86.1 101.3 84.4M133.4 86.7 134.6 85.3M145.5 88.5 143.8 88.2M40 168 40.3 166.3M59.5 171.3 61.3 171.4M83.8 168.5 82.7 167.1M105 169.3 106.4 168.2M128.7 172 127 172.6M146.2 169.1 144.8 167.9M49 97.2 49.6 95.5M142.7 98.7 144.4 98M93.2 179.1 92.8 177.4" stroke="#fff" stroke-width="0.9"/>
<path d="M48 112h.1M94 112h.1M140 112h.1M48 194h.1M94 194h.1M140 194h.1" stroke="#FFC59A" stroke-width="3.4"/>
<path d="M48 127h.1M94 127h.1M140 127h.1M48 209h.1M94 209h.1M140 209h.1" stroke="#57504A" stroke-width="13.6"/>
<path d="M48 127h.1M94 127h.1M140 127h.1M48 209h.1M94 209h.1M140 209h.1" stroke="#E9E6E0" stroke-width="12.2"/>
<path d="M48 127h.1M94 127h.1M140 127h.1M48 209h.1M94 209h.1M140 209h.1" stroke="#77726B" stroke-width="8.2"/>
<path d="M48 127h.1M94 127h.1M140 127h.1M48 209h.1M94 209h.1M140 209h.1" stroke="#C9C5BD" stroke-width="6.6"/>
<path d="M173 82h36q4 0 4 4l-3 128q0 4-4 4H176q-4 0-4-4L169 86q0-4 4-4z" fill="url(#pedalboard-chrome)" stroke="#57504A" stroke-width="0.7"/>
<path d="M174 87h34l-3 126H177Z" fill="#25201E"/>
<path d="M179 93L181 192M185 93L186 192M191 93L191 192M197 93L196 192M203 93L201 192" stroke="#57504A" stroke-width="1.8"/>
<rect x="182" y="199" width="18" height="8" rx="1.5" fill="url(#pedalboard-chrome)"/>
</g>
</svg>`;
