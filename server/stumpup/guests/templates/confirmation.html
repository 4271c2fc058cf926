{% from "pages/components.html" import render_icon, render_message, render_notice %}
{% set guest = page.claimed_guest %}
{% set is_paid = guest.payment == "paid" %}
{% if guest.availability != "in" %}
  {% call render_notice("account-group-outline", "warning", "You don't have a place yet") %}
    {{ "The fixture is full. " if page.is_full }}Ask {{ organiser }} about a place or a refund.
  {% endcall %}
{% endif %}
<section class="card">
  {% call render_message("check-decagram" if is_paid else "check", "success", "Thanks, " ~ guest.guest_name) %}
    {% if is_paid %}
      {{ organiser }} has your payment.
    {% else %}
      We've told {{ organiser }} that you've paid.
    {% endif %}
    {{ "Enjoy the game!" if guest.availability == "in" }}
  {% endcall %}
  <dl>
    <div class="detail">
      <dt class="caption">Amount</dt>
      <dd>{{ guest.payment_amount_pence | format_pence }}</dd>
    </div>
    <div class="detail">
      <dt class="caption">Status</dt>
      {% if is_paid %}
      <dd class="chip tone-success">Payment confirmed</dd>
      {% else %}
      <dd class="chip tone-warning">Waiting to be confirmed</dd>
      {% endif %}
    </div>
  </dl>
  <a class="button button-tonal card-action" href="{{ page.path }}">{{ render_icon("account-plus-outline") }}Paying for someone else?</a>
</section>
