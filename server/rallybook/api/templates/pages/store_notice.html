<p class="notice">Deleting your account doesn’t stop a membership from renewing. Cancel it in the App Store or Google Play.</p>
