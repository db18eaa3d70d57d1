export const mixerSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="mixer-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="mixer-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<rect x="22" y="52" width="196" height="196" rx="3" fill="currentColor"/>
<rect x="22" y="52" width="196" height="196" rx="3" fill="url(#mixer-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="24" y="53" width="192" height="31" fill="#000" opacity="0.22"/>
<path d="M51 89V241M73 89V241M95 89V241M117 89V241M139 89V241M161 89V241" stroke="#000" stroke-width="0.8" opacity="0.3"/>
<path d="M24 84H216M52 89V241M74 89V241M96 89V241M118 89V241M140 89V241M162 89V241" stroke="#fff" stroke-width="0.7" opacity="0.25"/>
<path d="M40 69h.1M62 69h.1M84 69h.1M106 69h.1M128 69h.1M150 69h.1" stroke="#C9C5BD" stroke-width="16.4"/>
<path d="M40 69h.1M62 69h.1M84 69h.1M106 69h.1M128 69h.1M150 69h.1" stroke="#1E1A18" stroke-width="13.4"/>
<path d="M37 67.5h.1M43 67.5h.1M40 72h.1M59 67.5h.1M65 67.5h.1M62 72h.1M81 67.5h.1M87 67.5h.1M84 72h.1M103 67.5h.1M109 67.5h.1M106 72h.1M125 67.5h.1M131 67.5h.1M128 72h.1M147 67.5h.1M153 67.5h.1M150 72h.1" stroke="#A39E96" stroke-width="2.2"/>
<path d="M176 69h.1M198 69h.1" stroke="#E9E6E0" stroke-width="10"/>
<path d="M176 69h.1M198 69h.1" stroke="#1E1A18" stroke-width="5.6"/>
<path d="M41 99h.1M63 99h.1M85 99h.1M107 99h.1M129 99h.1M151 99h.1M41 118h.1M63 118h.1M85 118h.1M107 118h.1M129 118h.1M151 118h.1M41 137h.1M63 137h.1M85 137h.1M107 137h.1M129 137h.1M151 137h.1" stroke="#000" stroke-width="14" opacity="0.25"/>
<path d="M40 98h.1M62 98h.1M84 98h.1M106 98h.1M128 98h.1M150 98h.1M40 117h.1M62 117h.1M84 117h.1M106 117h.1M128 117h.1M150 117h.1M40 136h.1M62 136h.1M84 136h.1M106 136h.1M128 136h.1M150 136h.1" stroke="#6A6058" stroke-width="13.6"/>
<path d="M40 98h.1M62 98h.1M84 98h.1M106 98h.1M128 98h.1M150 98h.1M40 117h.1M62 117h.1M84 117h.1M106 117h.1M128 117h.1M150 117h.1M40 136h.1M62 136h.1M84 136h.1M106 136h.1M128 136h.1M150 136h.1" stroke="#1E1A18" stroke-width="12.6"/>
<path d="M40 98h.1M62 98h.1M84 98h.1M106 98h.1M128 98h.1M150 98h.1" stroke="#C8402C" stroke-width="7.4"/>
<path d="M40 117h.1M62 117h.1M84 117h.1M106 117h.1M128 117h.1M150 117h.1" stroke="#C9C5BD" stroke-width="7.4"/>
<path d="M40 136h.1M62 136h.1M84 136h.1M106 136h.1M128 136h.1M150 136h.1" stroke="#F0A441" stroke-width="7.4"/>
<path d="M37.2 95.7 35.6 94.3M63.2 94.6 64 92.5M87.3 96.5 89.3 95.5M105.1 94.5 104.5 92.4M130.3 95.2 131.7 93.6M146.5 97.4 144.3 97M40.6 113.5 41 111.3M65.6 117.3 67.8 117.5M81.9 114.1 80.7 112.2M108.9 114.9 110.8 113.7M124.6 118.2 122.5 119M147.2 114.7 145.6 113.3M41.2 132.6 42 130.5M65.3 134.5 67.3 133.5M83.1 132.5 82.5 130.4M108.3 133.2 109.7 131.6M124.5 135.4 122.3 135M150.6 132.5 151 130.3" stroke="#fff" stroke-width="1.1"/>
<path d="M35 151h10v6h-10zM57 151h10v6h-10zM101 151h10v6h-10zM123 151h10v6h-10zM145 151h10v6h-10z" fill="#D9CEB8" stroke="#57504A" stroke-width="0.6"/>
<rect x="79" y="151" width="10" height="6" fill="#F0A441" stroke="#57504A" stroke-width="0.6"/>
<rect x="171" y="91" width="32" height="66" rx="3" fill="#1E1A18" stroke="#6A6058" stroke-width="0.8"/>
<path d="M176 151h9M176 145h9M176 139h9M176 133h9M176 127h9M176 121h9M189 151h9M189 145h9M189 139h9M189 133h9M189 127h9M189 121h9" stroke="#6FCF97" stroke-width="3.6" stroke-linecap="butt"/>
<path d="M176 115h9M176 109h9M189 115h9" stroke="#F0A441" stroke-width="3.6" stroke-linecap="butt"/>
<path d="M176 103h9" stroke="#C8402C" stroke-width="3.6" stroke-linecap="butt"/>
<path d="M176 97h9M189 109h9M189 103h9M189 97h9" stroke="#403935" stroke-width="3.6" stroke-linecap="butt"/>
<path d="M34 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M56 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M78 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M100 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M122 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M144 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M171 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12M191 173h12m-12 15h12m-12 15h12m-12 15h12m-12 15h12" stroke="#EFE5CD" stroke-width="0.6" opacity="0.5"/>
<path d="M40 169v68M62 169v68M84 169v68M106 169v68M128 169v68M150 169v68M177 169v68M197 169v68" stroke="#8F8375" stroke-width="4.2" opacity="0.5"/>
<path d="M40 169v68M62 169v68M84 169v68M106 169v68M128 169v68M150 169v68M177 169v68M197 169v68" stroke="#14110F" stroke-width="3"/>
<path d="M35 188h12v17h-12zM57 206h12v17h-12zM79 178h12v17h-12zM101 196h12v17h-12zM123 216h12v17h-12zM145 186h12v17h-12zM172 182h12v17h-12zM192 182h12v17h-12z" fill="#000" opacity="0.25"/>
<path d="M34 186h12v17h-12zM56 204h12v17h-12zM78 176h12v17h-12zM100 194h12v17h-12zM122 214h12v17h-12zM144 184h12v17h-12z" fill="#EFE5CD" stroke="#57504A" stroke-width="0.6"/>
<path d="M171 180h12v17h-12zM191 180h12v17h-12z" fill="#C8402C" stroke="#57504A" stroke-width="0.6"/>
<path d="M34 198h12v5h-12zM56 216h12v5h-12zM78 188h12v5h-12zM100 206h12v5h-12zM122 226h12v5h-12zM144 196h12v5h-12zM171 192h12v5h-12zM191 192h12v5h-12z" fill="#000" opacity="0.18"/>
<path d="M35 193h10M57 211h10M79 183h10M101 201h10M123 221h10M145 191h10M172 187h10M192 187h10" stroke="#1E1A18" stroke-width="1.1"/>
<g fill="url(#mixer-walnut)" stroke="#96683F" stroke-width="0.7">
<rect x="16" y="49" width="10" height="202" rx="3"/>
<rect x="214" y="49" width="10" height="202" rx="3"/>
</g>
<path d="M19 54q2 50 0 96t1 96M217 54q2 40 1 92t0 100" stroke="#E0A868" stroke-width="0.6" opacity="0.35"/>
</g>
</svg>`;
