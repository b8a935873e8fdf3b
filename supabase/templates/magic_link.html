<h2>Sign in to Pawlance</h2>
<p>Enter this code in Pawlance to sign in.</p>
<p style="font: 32px monospace; letter-spacing: 6px">{{ .Token }}</p>
<p>It works once, for 15 minutes. If you did not ask for it, ignore this email.</p>
