{% from "pages/components.html" import render_message, render_notice %}
<section class="card">
  {% if page.state == "cancelled" %}
    {% call render_message("calendar-remove", "error", "Fixture cancelled") %}
      There's nothing to pay. If you've already paid, ask {{ organiser }} about a refund.
    {% endcall %}
  {% elif page.state == "completed" %}
    {% call render_message("flag-checkered", "neutral", "This fixture has finished") %}
      Payment details aren't shown for past fixtures. If you still need to pay, ask {{ organiser }} for them.
    {% endcall %}
  {% elif page.state == "free" %}
    {% call render_message("ticket-confirmation-outline", "success", "Free to play") %}
      There's nothing to pay for this one. {{ "It's full, though, so check with " ~ organiser ~ " that you have a place." if page.is_full else "Just let " ~ organiser ~ " know you're coming." }}
    {% endcall %}
  {% else %}
    {% call render_message("bank-outline", "warning", "No payment details yet") %}
      The fee is <strong>{{ fixture.fee_pence | format_pence }}</strong>, but {{ organiser }} hasn't added a way to pay. Check back soon.
    {% endcall %}
  {% endif %}
</section>
{% if error_code %}
  {% call render_notice("alert-circle-outline", "error", "We couldn't record your payment") %}
    If you've sent the money, tell {{ organiser }} yourself.
  {% endcall %}
{% endif %}
