{{define "content"}}
<p class="summary">
  You can delete your Lashfolio account and everything in it at any time. It cannot be undone, so export your book from
  Settings first if you need to keep your records.
</p>

<section>
  <h2>In the app</h2>
  <ol>
    <li>Open Lashfolio while you are online, and sign in.</li>
    <li>Open <strong>Settings</strong> from your client list.</li>
    <li>Tap <strong>Delete account</strong>, and confirm.</li>
  </ol>
</section>

<section>
  <h2>Without the app</h2>
  <p>
    Write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a> from the Google address that you sign in with, and
    ask us to delete your account.
  </p>
</section>

<section class="warning">
  <h2>Cancel Pro first</h2>
  <p>
    Deleting your account does not cancel a subscription. It keeps billing until you cancel it in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
  </p>
</section>

<section>
  <h2>What happens</h2>
  <ul>
    <li>
      Your clients, sets, maps, patch tests, sign-ins and subscription record are erased at once. Your photos can no
      longer be opened, and their files are erased shortly afterwards.
    </li>
    <li>Your other devices delete their copy the next time they connect.</li>
    <li>We email you a confirmation. Your address is kept only until it is sent; we stop trying after 3 days.</li>
    <li>
      We keep one random account number, which says nothing about you. It tells your other devices that the account is
      gone.
    </li>
  </ul>
</section>
{{end}}
