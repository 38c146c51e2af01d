{{define "content"}}
<p class="summary">
  Lashfolio is a private client book for eyelash technicians. By using it, you agree to these terms.
</p>

<section>
  <h2>Your book</h2>
  <ul>
    <li>
      What you record belongs to you. You allow us to store it and send it to your devices, as the
      <a href="/privacy">privacy policy</a> describes, and nothing more.
    </li>
    <li>
      You are responsible for having your clients’ permission to keep their details, allergies and photos, and for
      following the privacy and record-keeping rules where you work.
    </li>
    <li>Anyone who can use your Google account can open your book, so keep it secure.</li>
  </ul>
</section>

<section class="warning">
  <h2>Allergies and safety</h2>
  <p>
    Lashfolio shows what you recorded. It gives no medical advice, and the absence of a warning never means that a
    product is safe. Always ask your client, read the label and use your own professional judgement.
  </p>
</section>

<section>
  <h2>Free plan and Pro</h2>
  <ul>
    <li>The free plan holds 5 clients, with 10 sets each. Lashfolio Pro removes both limits.</li>
    <li>
      Pro is a monthly subscription, charged by the App Store or Google Play at the price shown before you buy. It
      renews automatically unless you cancel at least 24 hours before the period ends.
    </li>
    <li>
      Cancel in your store’s subscription settings. Deleting the app or your account does not cancel it. Refunds are
      handled by the store.
    </li>
    <li>A subscription belongs to one Lashfolio account at a time.</li>
    <li>If Pro ends, you can still view, edit and export everything. Only adding past the free limits stops.</li>
  </ul>
</section>

<section>
  <h2>The service</h2>
  <ul>
    <li>A change is backed up once your phone has been online. Until then it exists only on that phone.</li>
    <li>
      We work to keep Lashfolio available and your book safe, but cannot promise that it will never be interrupted. Keep
      an export of any records that you must retain.
    </li>
    <li>
      As far as the law allows, we are not liable for the results of a treatment or for lost business. Nothing here
      limits the rights that the law gives you.
    </li>
    <li>
      Do not store anything unlawful, or try to disrupt the service or reach another person’s book. We may close an
      account that does.
    </li>
    <li>You can stop at any time by <a href="/delete-account">deleting your account</a>.</li>
  </ul>
</section>
{{end}}
