export const tromboneSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="trombone-jack" x2="0" y2="1">
<stop offset="0" stop-color="#A39E96"/>
<stop offset="0.3" stop-color="#F1EEE8"/>
<stop offset="1" stop-color="#716C66"/>
</linearGradient>
<linearGradient id="trombone-horn" x2="0" y2="1">
<stop offset="0" stop-color="#fff" stop-opacity="0.3"/>
<stop offset="0.48" stop-color="#fff" stop-opacity="0.08"/>
<stop offset="0.52" stop-color="#140A04" stop-opacity="0.2"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.36"/>
</linearGradient>
<radialGradient id="trombone-throat" cx="0.35">
<stop offset="0" stop-color="#140A04" stop-opacity="0.7"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.1"/>
</radialGradient>
<linearGradient id="trombone-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(117.1 157.8) rotate(-56) scale(0.822)">
<path d="M-138-40V0M-104-40V0" stroke="#A39E96" stroke-width="2.8"/>
<path d="M-90-40H-146C-174-40-174 0-146 0H-52" stroke="#8F8375" stroke-width="8.6" opacity="0.8"/>
<path d="M-90-40H-146C-174-40-174 0-146 0H-52" stroke="currentColor" stroke-width="7"/>
<path d="M-90-40H-146C-174-40-174 0-146 0H-52" stroke="#140A04" stroke-width="2.5" opacity="0.28" transform="translate(0 2.1)"/>
<path d="M-90-40H-146C-174-40-174 0-146 0H-52" stroke="#fff" stroke-width="1.5" opacity="0.42" transform="translate(0 -1.4)"/>
<path d="M-52 0H172C194 0 194 30 172 30H-66" stroke="#8F8375" stroke-width="7.2" opacity="0.8"/>
<path d="M-52 0H172C194 0 194 30 172 30H-66" stroke="currentColor" stroke-width="5.6"/>
<path d="M-52 0H172C194 0 194 30 172 30H-66" stroke="#140A04" stroke-width="2" opacity="0.28" transform="translate(0 1.7)"/>
<path d="M-52 0H172C194 0 194 30 172 30H-66" stroke="#fff" stroke-width="1.2" opacity="0.42" transform="translate(0 -1.1)"/>
<path d="M-52 2V28M-28 2V28" stroke="#57504A" stroke-width="4.4"/>
<path d="M-52 2V28M-28 2V28" stroke="#DAD6CF" stroke-width="3.2"/>
<g fill="url(#trombone-jack)" stroke="#77726B" stroke-width="0.6">
<rect x="-64" y="-3.8" width="44" height="7.6" rx="1"/>
<rect x="-68" y="26.4" width="48" height="7.2" rx="1"/>
<rect x="-144" y="-44.4" width="12" height="8.8" rx="1"/>
<rect x="-144" y="-4.4" width="12" height="8.8" rx="1"/>
<rect x="158" y="-3.4" width="9" height="6.8" rx="1"/>
<rect x="158" y="26.6" width="9" height="6.8" rx="1"/>
<path d="M-68 27.6-79 28Q-82 23-88 23H-91V37H-88Q-82 37-79 32L-68 32.4Z"/>
</g>
<path d="M192 15h3" stroke="#A39E96" stroke-width="3.4"/>
<path d="M172 35l11-3" stroke="#A39E96" stroke-width="2"/>
<path d="M-96-43.7H-80C-20-46 22-46 42-80V0C22-34-20-34-80-36.3H-96Z" fill="currentColor"/>
<path d="M-96-43.7H-80C-20-46 22-46 42-80V0C22-34-20-34-80-36.3H-96Z" fill="url(#trombone-horn)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-84-42C-16-44 20-45 39-69 26-42-16-40-84-42Z" fill="#fff" opacity="0.45"/>
<ellipse cx="42" cy="-40" rx="9" ry="41" fill="currentColor"/>
<ellipse cx="42" cy="-40" rx="9" ry="41" fill="url(#trombone-throat)" stroke="#C9B48A" stroke-width="1.8"/>
<circle cx="-138" cy="-20" r="10" fill="url(#trombone-chrome)" stroke="#57504A" stroke-width="0.7"/>
<circle cx="-138" cy="-20" r="6" fill="currentColor" stroke="#77726B" stroke-width="0.6"/>
</g>
</g>
</svg>`;
