export const microphoneSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="microphone-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="microphone-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="microphone-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<clipPath id="microphone-grille">
<path d="M88 116 91 48C92 26 104 18 120 18S148 26 149 48L152 116Z"/>
</clipPath>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g fill="url(#microphone-steel)" stroke="#77726B" stroke-width="0.6">
<rect x="114" y="246" width="12" height="28"/>
<rect x="108" y="224" width="24" height="9" rx="2"/>
</g>
<path d="M68 281Q70 270 120 268 170 270 172 281V284H68Z" fill="currentColor"/>
<path d="M68 281Q70 270 120 268 170 270 172 281V284H68Z" fill="url(#microphone-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M70 160H170" stroke="#57504A" stroke-width="8"/>
<path d="M78 158V204C78 232 96 244 120 244S162 232 162 204V158" stroke="#77726B" stroke-width="7"/>
<path d="M78 158V204C78 232 96 244 120 244S162 232 162 204V158" stroke="url(#microphone-chrome)" stroke-width="5.4"/>
<g fill="url(#microphone-steel)" stroke="#77726B" stroke-width="0.7">
<rect x="62" y="148" width="12" height="24" rx="3"/>
<rect x="166" y="148" width="12" height="24" rx="3"/>
<rect x="109" y="239" width="22" height="15" rx="3"/>
</g>
<path d="M63 152h10m0 4h-10m0 4h10m0 4h-10m0 4h10M167 152h10m0 4h-10m0 4h10m0 4h-10m0 4h10" stroke="#57504A" stroke-width="0.7" opacity="0.7"/>
<path d="M88 116 91 48C92 26 104 18 120 18S148 26 149 48L152 116Z" fill="#57524C"/>
<circle cx="120" cy="72" r="19" fill="#B98F45" stroke="#25201E" stroke-width="4"/>
<rect x="115" y="92" width="10" height="24" fill="#25201E"/>
<g clip-path="url(#microphone-grille)">
<path d="M20 18l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100m-95-100l100 100M90 18l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100m105-100l-100 100" stroke="#DAD6CF" stroke-width="0.9" opacity="0.75"/>
</g>
<path d="M88 116 91 48C92 26 104 18 120 18S148 26 149 48L152 116Z" fill="url(#microphone-cylinder)" stroke="#77726B" stroke-width="5"/>
<path d="M88 116 91 48C92 26 104 18 120 18S148 26 149 48L152 116Z" stroke="url(#microphone-chrome)" stroke-width="3.6"/>
<path d="M88 122H152L148 212Q147 224 136 226H104Q93 224 92 212Z" fill="currentColor"/>
<path d="M88 122H152L148 212Q147 224 136 226H104Q93 224 92 212Z" fill="url(#microphone-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<g fill="url(#microphone-steel)" stroke="#77726B" stroke-width="0.7">
<rect x="85" y="111" width="70" height="15" rx="2"/>
<path d="M91.5 210h57Q148 225 136 226H104Q92 225 91.5 210Z"/>
</g>
<rect x="88.5" y="126.4" width="63" height="3" fill="#000" opacity="0.2"/>
<path d="M113 118.5h14" stroke="#1E1A18" stroke-width="4.5"/>
<path d="M116 118.5h.1" stroke="#EFE5CD" stroke-width="3.2"/>
<rect x="108" y="141" width="24" height="9" rx="1.5" fill="#1E1A18" stroke="#DDBE7C" stroke-width="0.8"/>
<path d="M112 145.5h3q2.5-4 5 0t5 0h3" stroke="#DDBE7C" stroke-width="0.8"/>
</g>
</svg>`;
