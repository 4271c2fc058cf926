{% from "pages/components.html" import render_icon, render_notice %}
{% set name_error = {
  "string_too_long": "That name is too long. Use 40 characters or fewer.",
  "control_character": "That name has a hidden character in it. Try typing it again.",
}.get(error_code) %}
{# autofocus scrolls to an error without JavaScript. #}
<form class="card card-body" method="post" action="{{ page.path }}/claim">
  <div class="card-row">
    <span class="step-number tone-success" aria-hidden="true">2</span>
    <h2 class="card-row-text">Let {{ organiser }} know</h2>
  </div>
  <input type="hidden" name="id" value="{{ form.id }}">
  <div class="field">
    <label class="caption" for="name">Your name (optional)</label>
    <input id="name" name="name" value="{{ form.name }}" autocomplete="name" autocapitalize="words" enterkeyhint="send"{% if name_error %} aria-invalid="true" aria-describedby="name-error" autofocus{% endif %}>
    {% if name_error %}
    <p class="caption field-error" id="name-error">{{ render_icon("alert-circle-outline") }}{{ name_error }}</p>
    {% endif %}
  </div>
  {% if error_code and not name_error %}
  <div role="alert" tabindex="-1" autofocus>
    {% call render_notice("alert-circle-outline", "error", "We haven't told " ~ organiser ~ " yet") %}
      {% if error_code == "rate_limited" %}
        There have been too many tries from your connection. Wait a minute, then try again.
      {% else %}
        Too many guest payments are waiting to be checked. Tell {{ organiser }} yourself, or try again later.
      {% endif %}
    {% endcall %}
  </div>
  {% endif %}
  <button class="button button-primary">I've paid</button>
</form>
