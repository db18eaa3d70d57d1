<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>Your Tonecase sign-in code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #14110f !important; }
        .card { background: #1f1a17 !important; border-color: #3a322c !important; color: #f5efe7 !important; }
        .code { background: #3b2a15 !important; }
        .accent { color: #f0a441 !important; }
        .muted { color: #b3a89c !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #faf6f0">
    <table class="page" role="presentation" width="100%" style="background: #faf6f0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellspacing="0" style="max-width: 440px; font: 16px/22px Inter, Helvetica, Arial, sans-serif">
            <tr>
              <td class="accent" style="padding: 0 24px 16px; color: #955000; font: 600 21px/28px Fraunces, Georgia, serif">Tonecase</td>
            </tr>
            <tr>
              <td class="card" style="padding: 24px; border: 1px solid #e2d8cb; border-radius: 16px; background: #ffffff; color: #1f1a17">
                <h1 style="margin: 0 0 8px; font: 600 30px/36px Fraunces, Georgia, serif">Your sign-in code</h1>
                <p style="margin: 0">Enter it in the app to sync your collection across your devices.</p>
                <p class="code accent" style="margin: 24px 0; padding: 16px 0; border-radius: 12px; background: #fbe8cc; color: #955000; font-size: 44px; font-weight: 600; line-height: 52px; letter-spacing: 6px; text-align: center">$code</p>
                <p style="margin: 0">It works once and expires in $lifetime_minutes minutes.</p>
              </td>
            </tr>
            <tr>
              <td class="muted" style="padding: 16px 24px 0; color: #675c51; font-size: 13px; line-height: 18px">Didn't ask for a code? You can ignore this email. Nobody can sign in without it, so don't share it.</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
