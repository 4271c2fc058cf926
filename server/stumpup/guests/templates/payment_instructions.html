{% from "pages/components.html" import render_copy_button, render_icon %}
{% set instructions = page.payment_instructions %}
{% set details = instructions.details %}
{% macro render_detail(label, value, formatted_value=none) %}
<div class="detail">
  <dt class="caption">{{ label }}</dt>
  <dd><span class="detail-value">{{ formatted_value or value }}</span>{{ render_copy_button(label, value) }}</dd>
</div>
{% endmacro %}
<section class="card">
  <div class="card-body card-row">
    <span class="step-number tone-success" aria-hidden="true">1</span>
    <div class="card-row-text">
      <h2>Pay {{ organiser }} directly</h2>
      <p class="caption">{{ "From your own banking app" if details.account_number or details.iban else "With the payment link" }}</p>
    </div>
    <p class="title amount">{{ fixture.fee_pence | format_pence }}</p>
  </div>
  <dl>
    {{ render_detail("Account name", details.account_name) }}
    {% if details.account_number %}
    {{ render_detail("Sort code", details.sort_code, details.sort_code | group_characters(2, "-")) }}
    {{ render_detail("Account number", details.account_number) }}
    {% endif %}
    {% if details.iban %}
    {{ render_detail("IBAN", details.iban, details.iban | group_characters(4)) }}
    {% endif %}
    {{ render_detail("Reference", instructions.reference) }}
  </dl>
  {% if instructions.link_url %}
  <a class="button button-tonal card-action" href="{{ instructions.link_url }}" target="_blank">{{ render_icon("open-in-new") }}Open payment link</a>
  {% endif %}
</section>
