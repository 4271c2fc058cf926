{% from "pages/components.html" import render_icon %}
{% macro render_feature(icon_name, heading, caption) %}
<li class="card-row">
  <div class="tile tone-primary">{{ render_icon(icon_name) }}</div>
  <div class="card-row-text">
    <h3>{{ heading }}</h3>
    <p class="caption">{{ caption }}</p>
  </div>
</li>
{% endmacro %}
<section class="card card-body">
  <h2 class="heading">New to Stump Up?</h2>
  <ul class="stack">
    {{ render_feature("calendar-check", "In or out in one tap", "And see who else is playing") }}
    {{ render_feature("cash-multiple", "Pay your organiser directly", "No commission, no card details") }}
    {{ render_feature("near-me", "Get there on time", "Directions and calendar built in") }}
  </ul>
  {% if app_links.app_store_url or app_links.play_store_url %}
  <div class="button-row">
    {% if app_links.app_store_url %}
    <a class="button button-outlined" href="{{ app_links.app_store_url }}">{{ render_icon("apple") }}App Store</a>
    {% endif %}
    {% if app_links.play_store_url %}
    <a class="button button-outlined" href="{{ app_links.play_store_url }}">{{ render_icon("google-play") }}Google Play</a>
    {% endif %}
  </div>
  {% endif %}
</section>
