export const congasSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="congas-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="congas-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<linearGradient id="congas-head" x2="1" y2="1">
<stop offset="0" stop-color="#FAF5E8"/>
<stop offset="1" stop-color="#D9CEB8"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(75.5 65) scale(0.989)">
<g transform="translate(92 -22) scale(0.96)">
<path d="M-41 0C-46 24-53 44-53 72-53 116-38 160-32 196A32 10 0 0 0 32 196C38 160 53 116 53 72 53 44 46 24 41 0Z" fill="currentColor"/>
<path d="M-41 0C-46 24-53 44-53 72-53 116-38 160-32 196A32 10 0 0 0 32 196C38 160 53 116 53 72 53 44 46 24 41 0Z" fill="url(#congas-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-32.8 14C-49.6 74-36.8 124-25.6 201M-20.5 14C-31 74-23 124-16 203.7M-7 14C-10.5 74-7.8 124-5.4 204.9M7 14C10.5 74 7.8 124 5.4 204.9M20.5 14C31 74 23 124 16 203.7M32.8 14C49.6 74 36.8 124 25.6 201" stroke="#2A180A" stroke-width="0.7" opacity="0.25"/>
<path d="M-34 187A34 10 0 0 0 34 187L32.5 197A32.5 10 0 0 1-32.5 197Z" fill="url(#congas-steel)" stroke="#57504A" stroke-width="0.6"/>
<path d="M-46 21A46 14 0 0 0 46 21l1 5A47 14 0 0 1-47 26Z" fill="#000" opacity="0.22"/>
<path d="M-41 0-43 14A43 14 0 0 0 43 14L41 0Z" fill="#D9C59C" stroke="#8F8375" stroke-width="0.6"/>
<path d="M-45 11A45 14 0 0 0 45 11l1 9A46 14 0 0 1-46 20Z" fill="url(#congas-steel)" stroke="#57504A" stroke-width="0.6"/>
<ellipse cx="0" cy="0" rx="41" ry="14" fill="url(#congas-head)" stroke="#8F8375" stroke-width="0.6"/>
<ellipse cx="0" cy="0.5" rx="18" ry="5.5" fill="#8F8375" opacity="0.13"/>
<path d="M-28 60h12v12l-6 11-6-11zM16 60h12v12l-6 11-6-11zM-53 48h5v12l-4 11-3-11zM53 48h-5v12l4 11 3-11z" fill="#B5B1A9" stroke="#57504A" stroke-width="0.6"/>
<path d="M-20 27-22 70M20 27 22 70M-45 17-52 58M45 17 52 58" stroke="#57504A" stroke-width="3.4"/>
<path d="M-20 27-22 70M20 27 22 70M-45 17-52 58M45 17 52 58" stroke="#DAD6CF" stroke-width="2.2"/>
</g>
<path d="M-41 0C-46 24-53 44-53 72-53 116-38 160-32 196A32 10 0 0 0 32 196C38 160 53 116 53 72 53 44 46 24 41 0Z" fill="currentColor"/>
<path d="M-41 0C-46 24-53 44-53 72-53 116-38 160-32 196A32 10 0 0 0 32 196C38 160 53 116 53 72 53 44 46 24 41 0Z" fill="url(#congas-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-32.8 14C-49.6 74-36.8 124-25.6 201M-20.5 14C-31 74-23 124-16 203.7M-7 14C-10.5 74-7.8 124-5.4 204.9M7 14C10.5 74 7.8 124 5.4 204.9M20.5 14C31 74 23 124 16 203.7M32.8 14C49.6 74 36.8 124 25.6 201" stroke="#2A180A" stroke-width="0.7" opacity="0.25"/>
<path d="M-34 187A34 10 0 0 0 34 187L32.5 197A32.5 10 0 0 1-32.5 197Z" fill="url(#congas-steel)" stroke="#57504A" stroke-width="0.6"/>
<path d="M-46 21A46 14 0 0 0 46 21l1 5A47 14 0 0 1-47 26Z" fill="#000" opacity="0.22"/>
<path d="M-41 0-43 14A43 14 0 0 0 43 14L41 0Z" fill="#D9C59C" stroke="#8F8375" stroke-width="0.6"/>
<path d="M-45 11A45 14 0 0 0 45 11l1 9A46 14 0 0 1-46 20Z" fill="url(#congas-steel)" stroke="#57504A" stroke-width="0.6"/>
<ellipse cx="0" cy="0" rx="41" ry="14" fill="url(#congas-head)" stroke="#8F8375" stroke-width="0.6"/>
<ellipse cx="0" cy="0.5" rx="18" ry="5.5" fill="#8F8375" opacity="0.13"/>
<path d="M-28 60h12v12l-6 11-6-11zM16 60h12v12l-6 11-6-11zM-53 48h5v12l-4 11-3-11zM53 48h-5v12l4 11 3-11z" fill="#B5B1A9" stroke="#57504A" stroke-width="0.6"/>
<path d="M-20 27-22 70M20 27 22 70M-45 17-52 58M45 17 52 58" stroke="#57504A" stroke-width="3.4"/>
<path d="M-20 27-22 70M20 27 22 70M-45 17-52 58M45 17 52 58" stroke="#DAD6CF" stroke-width="2.2"/>
</g>
</g>
</svg>`;
