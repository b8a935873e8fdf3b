<h2>Reset your password</h2>
<p>Enter this code in Pawlance, then choose a new password.</p>
<p style="font: 32px monospace; letter-spacing: 6px">{{ .Token }}</p>
<p>It works once, for 15 minutes. If you did not ask for it, ignore this email.</p>
